import { z } from 'zod';
import { time } from '../http/route.js';

export const USER_COLUMNS = 'id, phone, display_name, created_at, last_event_id';

export const User = z.object({
  id: z.string(),
  phone: z.string(),
  displayName: z.string().nullable(),
  createdAt: time,
  lastEventId: z.string().nullable(),
});
