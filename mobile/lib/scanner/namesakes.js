import { doorCode } from '@karibu/rules/door-code.js';

const asHeard = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{P}\s]/gu, '');

/** For each of `guests`, how many of them have that name. */
export function countNamesakes(guests) {
  const names = guests.map(({ name }) => asHeard(name));
  const counts = new Map();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);
  return names.map((name) => counts.get(name));
}

/** Enough of a guest's door code to tell them from a namesake, and too little to be let in with. */
export const codeEnding = ({ qrToken }) => doorCode(qrToken).slice(-3);
