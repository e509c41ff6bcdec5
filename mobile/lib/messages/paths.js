import { dayPath } from '@/lib/routes';

export const progressPath = (day, batchIds) => `${dayPath(day, 'progress')}?batches=${batchIds.join()}`;

/** `kind` is `invite` or `reminder`. */
export const sendPath = (day, kind) => `${dayPath(day, 'send')}?kind=${kind}`;
