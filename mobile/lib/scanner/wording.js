// What the door says, kept apart from how it is drawn. `wording` is that of `useWording`.
import { localDate } from '@karibu/rules/local-time.js';
import { dayName } from '@karibu/rules/spoken-time.js';
import { languageOf, shortDateInWords, timeInWords } from '@/lib/words';

/** "17:42" at the venue, or "17:42 on Fri 11 Jun" when that is not today there. */
export function doorTime(instant, { t, timeZone, now }) {
  const time = timeInWords(instant, timeZone, t);
  const isToday = localDate(instant, timeZone) === localDate(now, timeZone);
  return isToday ? time : t('door.onDate', { time, date: shortDateInWords(instant, timeZone, t) });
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

function alreadyIn({ guest, outside, count, counted, isForHost }, wording) {
  const { t } = wording;
  const title = t('door.card.alreadyIn', { time: doorTime(guest.checkedInAt, wording) });
  const whenAllIn = isForHost ? 'door.card.cardIsUsed' : 'door.card.allInside';
  const advice = t(outside > 0 ? 'door.card.admitTheRest' : whenAllIn);
  return {
    ...say('caution', title, counted > 0 ? t('door.card.someFitted', { counted, wanted: count }) : advice),
    by: guest.checkedInByName && t('door.card.letInBy', { name: guest.checkedInByName }),
  };
}

function unknown({ code, isListFresh, syncedAt }, wording) {
  const { t } = wording;
  const onOldList = () => t('door.card.notOnSavedList', { time: doorTime(syncedAt, wording) });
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
  replaced: ({ isForHost }, { t }) =>
    say('stop', t('door.card.replaced'), t(isForHost ? 'door.card.checkWho' : 'door.card.askHost')),
  other_day: (day, { t }) =>
    say('stop', t('door.card.invitedTo', { day: dayName(day, languageOf(t)) }), t('door.card.otherDay')),
  other_event: (_, { t }) => say('stop', t('door.card.invalid'), t('door.card.otherEvent')),
  invalid: (_, { t }) => say('stop', t('door.card.invalid'), t('door.card.notACard')),
  refused: ({ refusal }, { t }) =>
    say('stop', t('door.card.refused'), `${reasonFor(refusal, t)} ${t('door.card.askHost')}`),
  checking: (_, { t }) => ({ ...say('neutral', t('door.card.checking')), icon: 'search' }),
  no_roster: (_, { t }) => say('neutral', t('door.card.cannotCheck'), t('door.card.noList')),
};

/** `{tone, icon, title, by?, detail?}` for a card of the desk. */
export const describeCard = (card, wording) => CARDS[card.kind](card, wording);

export function describeNotice({ refusal, name, count, counted, extra, checkedInAt, scannedAt, timeZone }, wording) {
  const { t } = wording;
  const timeOf = (instant) => doorTime(instant, { ...wording, timeZone });
  const time = timeOf(scannedAt);
  if (refusal.code === 'no_access') return t('door.notices.held', { time });
  if (refusal.code === 'hosts_only') return t('door.notices.hostMustAdd', { name, count, time });
  const isElsewhere = refusal.code === 'already_checked_in';
  const sentences = [
    isElsewhere ? t('door.notices.elsewhere', { earlier: timeOf(checkedInAt), time }) : reasonFor(refusal, t),
    counted > 0 && t('door.notices.fitted', { counted, wanted: count }),
    extra > 0 && t('door.notices.apart', { count: extra }),
    !isElsewhere && !counted && !extra && t('door.notices.notRecorded', { time }),
  ];
  return sentences.filter(Boolean).join(' ');
}
