import { SERVER_URL } from '@/config/server';

/** Where the card image of `event` is read, or null where it has none. */
export const cardImageUri = (event) => (event?.cardImageKey ? `${SERVER_URL}/media/${event.cardImageKey}` : null);
