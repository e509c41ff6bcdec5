const NAMED = ['date', 'time', 'venue', 'partySize', 'date_time'];

/** What an outdated guest lacks, for a sentence: `['venue']` → "the new venue". A date or venue that `day` lost is not new. */
export function lackedWords(details, t, day) {
  const isGone = (detail) => day && detail !== 'partySize' && !(detail === 'venue' ? day.venue : day.startsAt);
  const name = details.join('_');
  return t(`guests.lacked.${NAMED.includes(name) && !details.some(isGone) ? name : 'several'}`);
}
