const FIELD_OF = { date: 'startsAt', time: 'startsAt', venue: 'venue' };

/** What outdated guests lack, for a sentence: `['date', 'venue']` → "the new date and venue". */
export function lackedWords(details, t, day) {
  const names = details.map((detail) => t(`guests.lacked.names.${detail}`));
  // A date or a venue that was taken away has changed, but is not new.
  const isGone = day && details.some((detail) => detail in FIELD_OF && !day[FIELD_OF[detail]]);
  return isGone ? t('guests.lacked.changed', { names }) : t('guests.lacked.new', { names });
}

/** The details that any of a day's guests lack, from its summary. */
export const lackedIn = ({ lacking }) => Object.keys(lacking).filter((detail) => lacking[detail] > 0);
