import { getRandomBytes } from 'expo-crypto';

// randomUUID() is missing from browsers on plain HTTP.
export const randomId = () => Array.from(getRandomBytes(12), (byte) => byte.toString(16).padStart(2, '0')).join('');
