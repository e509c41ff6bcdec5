// A send, as the screens name it.
import { formatMoney } from '@karibu/rules/amount.js';
import { skipPhrase } from '@karibu/rules/audiences.js';
import { failurePhrase } from '@karibu/rules/delivery.js';
import { inWords } from '@karibu/rules/phrase.js';
import { PLACEHOLDERS } from '@karibu/rules/templates.js';

/** What a send or an order is about: `invite`, in whatever words, or else its reminder's template. */
export const topicOf = ({ kind, templateId }) => (kind === 'invite' ? kind : templateId);

export const sendName = (send, t) => t(`messages.names.${topicOf(send)}`);

/** Own words for a reader: each placeholder becomes what `values` has for it, or else a blank with its name. */
export const readableWords = (text, t, values = new Map()) =>
  text.replace(/\{(\w+)\}/g, (placeholder, key) =>
    PLACEHOLDERS.includes(placeholder) ? values.get(placeholder) || `[${t(`send.placeholders.${key}`)}]` : placeholder,
  );

/** A send's name, or for own words how they begin, since one day has many. */
export const sendTitle = (send, t) =>
  topicOf(send) === 'custom' && send.firstWords ? `“${readableWords(send.firstWords, t)}”` : sendName(send, t);

/** What a planned send in ready-made words is for. */
export function purposeWords({ templateId, filter, when }, t) {
  const ofReminder = filter === 'not_arrived' && !when.time ? 'latecomers' : ['today', 'tomorrow'][when.daysBefore];
  return t(`reminders.purposes.${(templateId === 'reminder' && ofReminder) || templateId}`);
}

export function audienceWords({ filter, guestIds, when, queuedAt }, t) {
  if (when && guestIds) return t('messages.audiences.selected');
  // Beside a send that has gone, "Not yet sent" would read as its status.
  if (filter === 'not_sent' && queuedAt) return t('messages.audiences.notYetInvited');
  return t(`messages.audiences.${filter ?? 'selected'}`);
}

/** "Charged as 300 SMS · TZS 6,600", from a preview. */
export function costLine({ segments, cost }, t) {
  const charged = t('messages.chargedAs', { count: segments });
  return cost ? `${charged} · ${formatMoney(String(cost.amount), cost.currency)}` : charged;
}

export const skipWords = (reason, t) => inWords(skipPhrase(reason), t);

export const failureWords = (failure, t) => inWords(failurePhrase(failure), t);
