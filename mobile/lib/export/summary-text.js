import { formatMoney } from '@karibu/rules/amount.js';
import { peopleInside } from '@karibu/rules/head-count.js';
import { dayName } from '@karibu/rules/spoken-time.js';
import { TRANSLATORS } from '@/lib/language/translators';
import { dateInWords } from '@/lib/words';

/** A day's `summary` as a few lines for the committee's chat, in the event's language. */
export function summaryText(event, day, summary) {
  const { t } = TRANSLATORS[event.language];
  const { currency, money, items, pledged } = summary.contributions;
  const cards = (count) => t('common.count.cards', { count });
  const people = (count) => t('common.count.people', { count });
  const sum = (amount) => formatMoney(amount, currency);
  const inside = peopleInside(summary);
  const when = [dayName(day, event.language), day.startsAt && dateInWords(day.startsAt, event.timeZone, t)];

  return [
    event.title,
    when.filter(Boolean).join(', '),
    t('export.lines.list', { cards: cards(summary.invited), people: people(summary.people) }),
    t('export.lines.coming', { people: people(summary.peopleComing) }),
    t('export.lines.notComing', { people: people(summary.peopleNotComing) }),
    t('export.lines.noAnswer', { people: people(summary.peopleNoAnswer) }),
    summary.toInvite > 0 && t('export.lines.toInvite', { cards: cards(summary.toInvite) }),
    t('export.lines.notReached', { cards: cards(summary.notReached) }),
    inside > 0 && t('export.lines.inside', { people: people(inside) }),
    t('export.lines.money', { amount: sum(money) }),
    items !== '0' && t('export.lines.items', { amount: sum(items) }),
    pledged !== '0' && t('export.lines.owed', { amount: sum(pledged) }),
    t('export.lines.sms', { count: summary.smsUsed }),
  ]
    .filter(Boolean)
    .join('\n');
}
