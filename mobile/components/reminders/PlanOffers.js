import { Text, View } from 'react-native';
import { dueAt } from '@karibu/rules/planned.js';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { audienceWords } from '@/lib/messages/send-words';
import { dueWords, relationWords } from '@/lib/reminders/when';

/** When each of `orders` would go. */
export const PlanTimes = ({ orders, place }) => (
  <View className="gap-2">
    {orders.map(({ when }) => (
      <View key={relationWords(when)} className="flex-row flex-wrap justify-between gap-x-3">
        <Text className="text-sm font-semibold text-ink">{relationWords(when)}</Text>
        <Text className="text-sm text-label">{dueWords(dueAt(when, place), place)}</Text>
      </View>
    ))}
  </View>
);

export const UsualPlanOffer = ({ orders, place, onChoose }) =>
  orders.length > 0 && (
    <Card icon="sparkles" title="The usual plan">
      <Text className="text-sm text-label">
        Plan it once. It goes by itself to everyone invited by then, and follows the day if you move it.
      </Text>
      <PlanTimes orders={orders} place={place} />
      <Button label="Use this plan" icon="alarm" onPress={() => onChoose(orders)} />
    </Card>
  );

export const LatecomersOffer = ({ orders: [order], onChoose }) =>
  order && (
    <RowGroup>
      <ListRow
        icon="add-circle-outline"
        title={`${audienceWords(order)}, ${relationWords(order.when)}`}
        subtitle="A nudge for those who are not checked in."
        onPress={() => onChoose([order])}
      />
    </RowGroup>
  );
