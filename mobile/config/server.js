/** Where a phone finds the server. It is set when the app is built. */
export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');

if (!SERVER_URL) throw new Error("Set EXPO_PUBLIC_API_URL to your Karibu server's address, then start the app again.");
