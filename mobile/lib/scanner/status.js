// Whether this phone can be trusted without a signal, in words.
import { doorTime } from './wording';

// A quiet door is answered every 8 s, so this is an answer that is well overdue.
const OUT_OF_TOUCH_MS = 13_000;

function describeReadiness({ phase, saveFailed, counts }, { canDecode, isAppSaved }, t) {
  const loading = { tone: 'neutral', icon: 'cloud-download-outline' };
  if (phase === 'loading') return { ...loading, text: t('door.status.gettingList') };
  if (phase !== 'ready') return { tone: 'warn', icon: 'warning', text: t('door.status.noList') };
  if (saveFailed) return { tone: 'bad', icon: 'alert-circle', text: t('door.status.storageFull') };
  if (!canDecode) return { ...loading, text: t('door.status.gettingScanner') };
  if (!isAppSaved) return { tone: 'warn', icon: 'warning', text: t('door.status.appNotSaved') };
  return { tone: 'good', icon: 'checkmark-circle', text: t('door.status.ready', { count: counts.guests }) };
}

function describeSync({ phase, isInTouch, syncedAt }, wording) {
  const { t, now } = wording;
  if (phase !== 'ready') return null;
  return isInTouch && Date.parse(now) - Date.parse(syncedAt) < OUT_OF_TOUCH_MS
    ? { tone: 'neutral', icon: 'cloud-done-outline', text: t('door.status.synced') }
    : {
        tone: 'warn',
        icon: 'cloud-offline-outline',
        text: t('door.status.lastSynced', { time: doorTime(syncedAt, wording) }),
      };
}

function describeBacklog({ waiting, unsaved }, t) {
  if (unsaved > 0) return { tone: 'bad', icon: 'alert-circle', text: t('door.status.unsaved', { count: unsaved }) };
  return waiting > 0 && { tone: 'warn', icon: 'time-outline', text: t('door.status.waiting', { count: waiting }) };
}

/** The parts of the status line, each `{tone, icon, text}` where there is something to say. */
export const describeStatus = ({ day, device, backlog }, wording) => ({
  readiness: describeReadiness(day, device, wording.t),
  sync: describeSync(day, wording),
  backlog: describeBacklog(backlog, wording.t),
});
