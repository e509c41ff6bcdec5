import { wordsOf } from '@karibu/rules/search-words.js';

/** Whether `entry` is a pledge on which something is still owed. */
export const isOwed = ({ balance }) => Number(balance) > 0;

const nameOf = ({ contributorName }) => wordsOf(contributorName).join(' ');

// Two guests may share a name, so the name decides only where one side is not linked to a guest.
const isSameGiver = (a, b) =>
  a.guestId && b.guestId ? a.guestId === b.guestId : nameOf(a) !== '' && nameOf(a) === nameOf(b);

/** The pledges that money from this giver could pay, oldest first. `entries` are newest first. */
export const openPledgesOf = (entries, { currency, ...giver }) =>
  entries.filter((entry) => isOwed(entry) && entry.currency === currency && isSameGiver(entry, giver)).reverse();
