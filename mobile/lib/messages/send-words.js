// A send, as the screens name it.
import { formatMoney } from '@karibu/rules/amount.js';
import { countOf, formatCount } from '@/lib/words';
import { momentAt } from './delivery';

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

/** The text on one line, for a row to cut short. */
export const firstWords = ({ text, sample }) => (text ?? sample ?? '').replace(/\s+/g, ' ');

export const audienceWords = ({ filter }) => AUDIENCE_NAMES[filter] ?? 'Selected guests';

const DAYS_BEFORE = { 0: 'On the day', 1: 'The day before', 7: 'A week before' };

export function whenWords({ at, daysBefore, time, minutesAfterStart }, event) {
  if (at) return momentAt(at, event);
  if (time) return `${DAYS_BEFORE[daysBefore] ?? `${daysBefore} days before`}, ${time}`;
  return minutesAfterStart > 0 ? `${countOf(minutesAfterStart, 'minute')} after the start` : 'At the start';
}

/** "Charged as 300 SMS · TZS 6,600", from a preview. */
export const costLine = ({ segments, cost }) =>
  `Charged as ${formatCount(segments)} SMS${cost ? ` · ${formatMoney(String(cost.amount), cost.currency)}` : ''}`;
