import { Text, View } from 'react-native';
import { LATECOMERS } from '@karibu/rules/planned.js';
import { SmsBubble } from '@/components/messages/SmsBubble';
import { Bone, Skeleton } from '@/components/skeletons/Skeleton';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { usePlanPreview, useSavePlan } from '@/hooks/reminders/usePlan';
import { useOnline } from '@/hooks/remote/useOnline';
import { costLine } from '@/lib/messages/send-words';
import { countOf } from '@/lib/words';
import { PlanTimes } from './PlanOffers';

function guestsWords({ filter }, { guests, onceInvited }) {
  const whom = `For ${countOf(onceInvited.guests, 'guest')}`;
  if (filter === LATECOMERS.filter) return `${whom} at most. Those who are checked in by then are left out.`;
  const condition = onceInvited.guests > guests ? ', once you have invited them all' : '';
  return `${whom}${condition}. Guests whom you add and invite later get it too.`;
}

const Cost = ({ orders, preview }) => {
  const [first] = preview.sends;
  const { sample } = first.onceInvited;
  const problem = preview.sends.find((send) => send.problem)?.problem;
  if (!sample) return <Notice>There is nobody to remind yet. It will go to the guests who are invited by then.</Notice>;
  return (
    <>
      <SmsBubble>{sample.body}</SmsBubble>
      <View className="gap-0.5">
        <Text className="text-base font-semibold text-ink">{costLine(preview.onceInvited)}</Text>
        <Text className="text-sm text-label">{guestsWords(orders[0], first)}</Text>
      </View>
      {problem && <Notice tone="warn">{problem.message}</Notice>}
    </>
  );
};

const Forecast = ({ orders, query: { data, error, isFetching, refetch } }) => {
  if (!useOnline()) return <Notice icon="cloud-offline-outline">You are offline. Planning needs a connection.</Notice>;
  if (error) {
    const retry = <Button small variant="secondary" label="Try again" busy={isFetching} onPress={refetch} />;
    return (
      <Notice tone="bad" action={retry}>
        {error.message}
      </Notice>
    );
  }
  if (data) return <Cost orders={orders} preview={data} />;
  return (
    <Skeleton className="gap-4">
      <Bone className="h-24 rounded-2xl" />
      <Bone className="h-16 rounded-2xl" />
    </Skeleton>
  );
};

/** The one confirmation of a ready-made plan: when its `orders` go, what they say, and the cost of all of them. */
export const PlanSheet = ({ day, place, orders, onClose }) => {
  const query = usePlanPreview(day.id, orders);
  const save = useSavePlan(day.id);
  const online = useOnline();
  const reminders = countOf(orders.length, 'reminder');
  return (
    <ConfirmSheet
      open
      title={`Plan ${reminders}?`}
      confirmLabel={`Plan ${reminders}`}
      disabled={!online || !query.isSuccess}
      onConfirm={() => save.mutateAsync(orders).then(() => toast(`${reminders} planned`))}
      onClose={onClose}
    >
      <PlanTimes orders={orders} place={place} />
      <Forecast orders={orders} query={query} />
    </ConfirmSheet>
  );
};
