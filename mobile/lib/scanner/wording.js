// What the door says, kept apart from how it is drawn. `place` is `{t, language, now, timeZone, syncedAt}`.
import { localDate } from '@karibu/rules/local-time.js';
import { dayName, shortDate, spokenTime } from '@karibu/rules/spoken-time.js';

/** "17:42" at the venue, or "17:42 on Fri 11 Jun" when that is not today there. */
export function doorTime(instant, { t, language, timeZone, now }) {
  const time = spokenTime(instant, timeZone, language);
  const isToday = localDate(instant, timeZone) === localDate(now, timeZone);
  return isToday ? time : t('door.onDate', { time, date: shortDate(instant, timeZone, language) });
}

export const partyLine = ({ partySize, checkedInCount }, t) =>
  checkedInCount > 0 && checkedInCount < partySize
    ? t('door.partlyIn', { size: partySize, inside: checkedInCount, outside: partySize - checkedInCount })
    : t('door.party', { count: partySize });

const reasonFor = ({ code }, t) => t([`door.reasons.${code}`, 'door.reasons.other']);

const TONES = {
  go: { tone: 'go', icon: 'person-circle' },
  done: { tone: 'done', icon: 'checkmark-circle' },
  caution: { tone: 'caution', icon: 'warning' },
  stop: { tone: 'stop', icon: 'close-circle' },
  neutral: { tone: 'neutral', icon: 'cloud-offline' },
};
const say = (tone, title, detail) => ({ ...TONES[tone], title, detail });

function admitted({ stage, isWalkIn }, { t }) {
  if (stage === 'unsaved') return say('caution', t('door.card.unsaved'), t('door.card.storageFull'));
  const said = say('done', t(`door.card.stages.${stage}`), isWalkIn ? t('door.card.withoutCard') : undefined);
  return stage === 'posting' ? { ...said, icon: 'ellipsis-horizontal-circle' } : said;
}

function alreadyIn({ guest, outside, count, counted }, place) {
  const { t } = place;
  const title = t('door.card.alreadyIn', { time: doorTime(guest.checkedInAt, place) });
  if (counted > 0) return say('caution', title, t('door.card.someFitted', { counted, wanted: count }));
  return say('caution', title, t(outside > 0 ? 'door.card.admitTheRest' : 'door.card.allInside'));
}

function unknown({ code, isListFresh }, place) {
  const { t } = place;
  const onOldList = () => t('door.card.notOnSavedList', { time: doorTime(place.syncedAt, place) });
  if (code)
    return say('stop', t('door.card.noSuchCode', { code }), isListFresh ? t('door.card.checkDigits') : onOldList());
  if (isListFresh) return say('stop', t('door.card.invalid'), t('door.card.notOnList'));
  return say('stop', t('door.card.notFound'), onOldList());
}

const CARDS = {
  admit: ({ wasUndone }, { t }) => say('go', t('door.card.onList'), wasUndone ? t('door.card.undone') : undefined),
  admitted,
  already_in: alreadyIn,
  unknown,
  replaced: (_, { t }) => say('stop', t('door.card.replaced'), t('door.card.askHost')),
  other_day: (day, { t, language }) =>
    say('stop', t('door.card.invitedTo', { day: dayName(day, language) }), t('door.card.otherDay')),
  other_event: (_, { t }) => say('stop', t('door.card.invalid'), t('door.card.otherEvent')),
  invalid: (_, { t }) => say('stop', t('door.card.invalid'), t('door.card.notACard')),
  refused: ({ refusal }, { t }) =>
    say('stop', t('door.card.refused'), `${reasonFor(refusal, t)} ${t('door.card.askHost')}`),
  checking: (_, { t }) => ({ ...say('neutral', t('door.card.checking')), icon: 'search' }),
  no_roster: (_, { t }) => say('neutral', t('door.card.cannotCheck'), t('door.card.noList')),
};

/** `{tone, icon, title, detail?}` for a card of the desk. */
export const describeCard = (card, place) => CARDS[card.kind](card, place);

export function describeNotice({ refusal, count, counted, checkedInAt, scannedAt, timeZone }, place) {
  const { t } = place;
  const timeOf = (instant) => doorTime(instant, { ...place, timeZone });
  const time = timeOf(scannedAt);
  const fitted = t('door.notices.fitted', { counted, wanted: count });
  if (refusal.code === 'no_access') return t('door.notices.held', { time });
  if (refusal.code === 'already_checked_in') {
    const elsewhere = t('door.notices.elsewhere', { earlier: timeOf(checkedInAt), time });
    return counted > 0 ? `${elsewhere} ${fitted}` : elsewhere;
  }
  return `${counted > 0 ? fitted : t('door.notices.notRecorded', { time })} ${reasonFor(refusal, t)}`;
}
