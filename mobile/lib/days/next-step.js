// What the host does next → `{message, label, icon, href, isDone?}`. `isDone` marks a step that asks for nothing.
import { dueWords } from '@/lib/reminders/when';
import { dayPath, sendPath } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';
import { hasInvitationsOut } from './change-of-plan';
import { daysUntil } from './day-progress';

const step = (message, label, icon, href) => ({ message, label, icon, href });

function reminderStep({ event, day, planned }) {
  const href = dayPath(day, 'reminders');
  if (planned.length === 0) {
    return step(
      'Invitations are out. Plan reminders once, and they go by themselves.',
      'Plan reminders',
      'alarm',
      href,
    );
  }
  const message = `${countOf(planned.length, 'reminder is', 'reminders are')} planned. Next: ${dueWords(planned[0].dueAt, event)}.`;
  return { ...step(message, 'See the plan', 'alarm', href), isDone: true };
}

/** Before the day and on it. `planned` are the reminders still to go, soonest first. */
export function nextStep({ event, day, summary, daysLeft, planned }) {
  const { invited, notSent, toInvite, queued, sent, delivered, reached } = summary;
  if (invited === 0) {
    return step('Start with the people you want there.', 'Add guests', 'person-add', dayPath(day, 'guests'));
  }
  if (daysLeft === 0 && (notSent < invited || reached > 0)) {
    return step(null, 'Open the scanner', 'qr-code', dayPath(day, 'door'));
  }
  if (!day.startsAt || (toInvite > 0 && !day.venue)) {
    return step('Guests need to know when and where.', 'Set the date and venue', 'calendar', dayPath(day, 'edit'));
  }
  if (toInvite > 0) {
    const message = `${countOf(toInvite, 'guest has', 'guests have')} no invitation yet.`;
    return step(message, 'Send invitations', 'paper-plane', sendPath(day, 'invite'));
  }
  if (sent + delivered + reached === 0) {
    const message = queued > 0 ? 'Invitations are on their way.' : 'No invitation has reached a guest yet.';
    return step(message, 'See the invitations', 'paper-plane', dayPath(day, 'invitations'));
  }
  return reminderStep({ event, day, planned });
}

// What is said to the guests while they are still there is no thanks.
const isThanks = ({ templateId, filter, state, queuedAt, dueAt }, day, event) =>
  templateId === 'custom' &&
  ['arrived', 'all'].includes(filter) &&
  ['planned', 'queued'].includes(state) &&
  daysUntil(day, event.timeZone, Date.parse(queuedAt ?? dueAt)) < 0;

/** After the day. Thanks wait until it `isOver`, since a text before that carries the door code. */
export function stepAfterTheDay({ event, day, summary, isOver, sends }) {
  const doorLog = (message) => ({
    ...step(message, 'See the door log', 'list', dayPath(day, 'door-log')),
    isDone: true,
  });
  if (summary.checkedIn === 0 && !hasInvitationsOut(summary)) return doorLog('This day has passed.');
  if (sends.some((send) => isThanks(send, day, event)))
    return doorLog('This day has passed, and its thanks are taken care of.');
  if (!isOver) return doorLog('You can thank your guests 24 hours after the start.');
  const thanksTo = (audience) => sendPath(day, 'reminder', { template: 'thanks', audience });
  if (summary.checkedIn > 0) return step(null, 'Thank those who came', 'heart', thanksTo('arrived'));
  return step(
    'Nobody was checked in, so thanks go to everyone invited.',
    'Thank your guests',
    'heart',
    thanksTo('all'),
  );
}
