import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { dueAt } from '@karibu/rules/planned.js';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { audienceWords, purposeWords } from '@/lib/messages/send-words';
import { dayStartOf } from '@/lib/reminders/timeline';
import { dueWords, relationWords } from '@/lib/reminders/when';

/** When a ready-made `order` would go, and what for. */
export const PlanStep = ({ event, day, order }) => {
  const { t } = useTranslation();
  return (
    <View>
      <Text className="text-sm font-semibold text-ink">
        {relationWords(order.when, t)} · {purposeWords(order, t)}
      </Text>
      <Text className="text-sm text-label">{dueWords(dueAt(order.when, dayStartOf(day, event)), event, t)}</Text>
    </View>
  );
};

export const UsualPlanOffer = ({ event, day, orders, onChoose }) => {
  const { t } = useTranslation();
  return (
    <Card icon="sparkles" title={t('reminders.usual.title')}>
      <Text className="text-sm text-label">{t('reminders.usual.message')}</Text>
      {orders.map((order) => (
        <PlanStep key={order.when.daysBefore} {...{ event, day, order }} />
      ))}
      <Button label={t('reminders.usual.use')} icon="alarm" onPress={() => onChoose(orders)} />
    </Card>
  );
};

/** What can be added to a plan: the `usual` steps that it lacks, together, and each of the `extras`. */
export const MoreOffers = ({ usual, extras, onChoose }) => {
  const { t } = useTranslation();
  const offers = [
    usual.length > 0 && {
      orders: usual,
      title: t('reminders.usual.rest'),
      subtitle: usual.map(({ when }) => relationWords(when, t)).join(' · '),
    },
    ...extras.map((order) => ({
      orders: [order],
      title: purposeWords(order, t),
      subtitle: `${relationWords(order.when, t)} · ${audienceWords(order, t)}`,
    })),
  ].filter(Boolean);
  return (
    offers.length > 0 && (
      <RowGroup>
        {offers.map(({ orders, ...words }) => (
          <ListRow key={words.title} icon="add-circle-outline" {...words} onPress={() => onChoose(orders)} />
        ))}
      </RowGroup>
    )
  );
};
