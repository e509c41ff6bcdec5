import { router } from 'expo-router';
import { SendSheet } from '@/components/messages/SendSheet';
import { progressPath } from '@/lib/shell/routes';

/** Asks whether the planned or missed `send` should go at once, and then opens its progress. Closed without one. */
export const SendNowSheet = ({ event, day, send, onClose }) => (
  <SendSheet
    event={event}
    day={day}
    request={send && { planned: send }}
    onSent={({ id }) => router.push(progressPath(day, id))}
    onClose={onClose}
  />
);
