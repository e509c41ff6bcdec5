import { getLinkingURL } from 'expo-linking';

/** The screen that the link which started the app names, or null. Read now, before the router turns to sign-in. */
export const OPENED_LINK = /\/(events\/|settings\b)[^#]*/.exec(getLinkingURL())?.[0] ?? null;
