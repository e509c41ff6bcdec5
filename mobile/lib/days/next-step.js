// What the host does next.
import { DAY_MS } from '@karibu/rules/local-time.js';
import { dueWords } from '@/lib/reminders/when';
import { dayPath, progressPath, sendPath } from '@/lib/shell/routes';

// How long guests are left to answer before the host is urged to pay for asking them.
const QUIET_AFTER_MS = { invite: DAY_MS, ask: 3 * DAY_MS };

export const askPath = (day) => sendPath(day, 'reminder', { template: 'ask' });

const step = (name, icon, href, message) => ({ name, icon, href, message });
const doneStep = (...parts) => ({ ...step(...parts), isDone: true });

const mayReachSomeone = ({ queued, sent, delivered, unknown }) => queued + sent + delivered + unknown > 0;
const isPlanned = ({ state }) => state === 'planned';
const hasGone = (send) => send.state === 'queued' && mayReachSomeone(send.counts);

function isTimeToAsk({ summary, sends, now }) {
  const asks = sends.filter(({ templateId }) => templateId === 'ask');
  if (summary.noAnswer === 0 || asks.some(isPlanned)) return false;
  const firstInvitation = sends.findLast((send) => send.kind === 'invite' && hasGone(send));
  const isRecent = (send, quietMs) => Boolean(send) && now - Date.parse(send.queuedAt) < quietMs;
  return !isRecent(firstInvitation, QUIET_AFTER_MS.invite) && !isRecent(asks.find(hasGone), QUIET_AFTER_MS.ask);
}

function stepOnceInvited(state, t) {
  const { event, day, summary, daysLeft, planned } = state;
  if (daysLeft > 0 && isTimeToAsk(state)) {
    return step('ask', 'help-circle', askPath(day), t('dashboard.why.silent', { count: summary.noAnswer }));
  }
  const reminders = dayPath(day, 'reminders');
  if (planned.length === 0) return step('plan', 'alarm', reminders, t('dashboard.why.noPlan'));
  const when = dueWords(planned[0].dueAt, event, t);
  return doneStep('seePlan', 'alarm', reminders, t('dashboard.why.planned', { count: planned.length, when }));
}

function stepUntilOver(state, t) {
  const { day, summary, daysLeft } = state;
  const { invited, notSent, toInvite, queued, sent, delivered, reached } = summary;
  if (invited === 0) return step('addGuests', 'person-add', dayPath(day, 'guests'), t('dashboard.why.noGuests'));
  if (daysLeft === 0 && (notSent < invited || reached > 0 || toInvite === 0)) {
    return step('scan', 'qr-code', dayPath(day, 'door'));
  }
  if (!day.startsAt || (toInvite > 0 && !day.venue)) {
    return step('setDetails', 'calendar', dayPath(day, 'edit'), t('dashboard.why.noDetails'));
  }
  if (toInvite > 0) {
    return step('invite', 'paper-plane', sendPath(day, 'invite'), t('dashboard.why.uninvited', { count: toInvite }));
  }
  if (sent + delivered + reached === 0) {
    const why = queued > 0 ? t('dashboard.why.onTheirWay') : t('dashboard.why.noneReached');
    return step('seeInvitations', 'paper-plane', dayPath(day, 'invitations'), why);
  }
  return stepOnceInvited(state, t);
}

function stepOnceOver({ event, day, summary, sends }, t) {
  const nothingLeft = (why) => doneStep('seeLog', 'list', dayPath(day, 'door-log'), why);
  const thanks = sends.filter(({ templateId }) => templateId === 'thanks');
  const [gone, planned] = [thanks.find(hasGone), thanks.find(isPlanned)];
  if (planned) {
    const when = dueWords(planned.dueAt, event, t);
    return doneStep('seePlan', 'alarm', dayPath(day, 'reminders'), t('dashboard.why.thanksPlanned', { when }));
  }
  // Thanking afresh would text twice those who got theirs before the stop.
  if (gone?.stopped > 0)
    return step('finishThanks', 'heart', progressPath(day, gone.id), t('dashboard.why.thanksStopped'));
  if (gone) return nothingLeft(t('dashboard.why.thanked'));

  const thanksTo = (audience) => sendPath(day, 'reminder', { template: 'thanks', audience });
  if (summary.checkedIn > 0) return step('thankArrived', 'heart', thanksTo('arrived'));
  if (summary.sent + summary.delivered + summary.reached === 0) return nothingLeft(t('dashboard.why.over'));
  return step('thankAll', 'heart', thanksTo('expected'), t('dashboard.why.nobodyIn'));
}

/**
 * → `{name, label, icon, href, message?, isDone?}`, where `isDone` marks a step that asks for nothing. `state` is
 * `{event, day, summary, daysLeft, planned, sends, now}`: the reminders still to go soonest first, and all sends newest first.
 */
export function nextStep(state, t) {
  const next = state.daysLeft < 0 ? stepOnceOver(state, t) : stepUntilOver(state, t);
  return { ...next, label: t(`dashboard.steps.${next.name}`) };
}
