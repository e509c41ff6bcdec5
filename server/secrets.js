import { createHash } from 'node:crypto';
import { customAlphabet } from 'nanoid';

const DIGITS = '0123456789';
const LETTERS_AND_DIGITS = `${DIGITS}ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz`;
// A card link may be typed from a basic phone's screen, where 0 and o, or 1 and l, look alike.
const UNMISTAKABLE = '23456789abcdefghijkmnpqrstuvwxyz';

export const newId = customAlphabet(LETTERS_AND_DIGITS, 12);
export const newQrToken = customAlphabet(LETTERS_AND_DIGITS, 22);
export const newSecret = customAlphabet(LETTERS_AND_DIGITS, 40);
export const newCardKey = customAlphabet(UNMISTAKABLE, 12);
export const newSignInCode = customAlphabet(DIGITS, 6);

export const sha256 = (text) => createHash('sha256').update(text).digest();
