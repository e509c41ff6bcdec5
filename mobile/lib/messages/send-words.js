// A send, as the screens name it.
import { formatMoney } from '@karibu/rules/amount.js';
import { LIMITS } from '@karibu/rules/limits.js';
import { formatCount } from '@/lib/words';

export const KIND_NAMES = { invite: 'invitation', reminder: 'reminder' };

export const TEMPLATE_NAMES = {
  invite: 'Invitation',
  reminder: 'Reminder',
  update: 'Change of plan',
  custom: 'Own words',
};

const AUDIENCE_NAMES = {
  not_sent: 'Not yet sent',
  all: 'Everyone invited',
  not_opened: 'Card not opened',
  not_arrived: 'Not yet arrived',
  arrived: 'Those who came',
  failed: 'Failed last time',
};

/** An invitation is one in whatever words it went. */
export const sendName = ({ kind, templateId }) => TEMPLATE_NAMES[kind === 'invite' ? kind : templateId];

export function audienceWords({ filter, queuedAt }) {
  // Beside a send that has gone, "Not yet sent" would read as its status.
  if (filter === 'not_sent' && queuedAt) return 'Everyone not yet invited';
  return AUDIENCE_NAMES[filter] ?? 'Selected guests';
}

/** "Charged as 300 SMS · TZS 6,600", from a preview. */
export const costLine = ({ segments, cost }) =>
  `Charged as ${formatCount(segments)} SMS${cost ? ` · ${formatMoney(String(cost.amount), cost.currency)}` : ''}`;

export const NEEDS_CONNECTION = 'You are offline. Sending needs a connection.';

/** Why a guest is left out, in words that suit one guest or many. */
export const SKIP_WORDS = {
  reminder_limit: `Reached the limit of ${LIMITS.remindersPerDay} reminders a day. It lifts at midnight at the venue.`,
  invite_limit: `Reached the limit of ${LIMITS.invitesPerDay} invitations a day. It lifts at midnight at the venue.`,
  too_long: 'The text is too long with their name in it.',
  may_have_arrived: 'The last one may already have arrived. You can resend it from Not reached.',
  opted_out: 'Stopped reminders on their card.',
  not_coming: 'Cannot come.',
  not_invited: 'Reminders can go once their invitation is sent.',
  already_invited: 'Already invited. Only a failed invitation can be resent.',
  already_resent: 'It is already on its way, or has arrived.',
  already_reached: 'Reached another way.',
  no_longer_fits: 'No longer in this audience.',
  replaced: 'A later message has taken its place.',
  stopped: 'It was stopped before it left.',
  not_found: 'No longer on this list.',
};
