import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { formatMoney } from '@karibu/rules/amount.js';
import { Bone, Skeleton } from '@/components/skeletons/Skeleton';
import { Icon } from '@/components/ui/Icon';
import { dayPath } from '@/lib/shell/routes';
import { formatCount, peopleOf } from '@/lib/words';

const TILE = 'grow basis-[45%] gap-0.5 rounded-xl border border-line bg-surface px-gutter py-3';

const Count = ({ label, icon, color, value, detail, href }) => (
  <Pressable
    role="button"
    aria-label={[`${label}: ${value}`, detail].filter(Boolean).join(', ')}
    onPress={() => router.push(href)}
    className={`${TILE} active:opacity-70`}
  >
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color={color} />
      <Text className="shrink text-xs font-semibold text-label">{label}</Text>
    </View>
    <Text className="text-2xl font-bold text-ink">{value}</Text>
    {detail && <Text className="text-xs text-label">{detail}</Text>}
  </Pressable>
);

/** The day's figures. Each leads to the rows behind it. */
export const Counts = ({ day, summary }) => {
  const { invited, people, notSent, queued, sent, delivered, failed, checkedIn, peopleIn, contributions } = summary;
  const guests = (filter) => dayPath(day, `guests?filter=${filter}`);
  const money = (amount) => formatMoney(amount, contributions.currency);
  const undelivered =
    queued + sent > 0 ? `${formatCount(queued + sent)} unconfirmed` : `${formatCount(notSent)} not sent`;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Count
        label="Invited"
        icon="people"
        color="brand"
        value={formatCount(invited)}
        detail={peopleOf(people)}
        href={guests('all')}
      />
      <Count
        label="Delivered"
        icon="checkmark-done"
        color="good"
        value={formatCount(delivered)}
        detail={undelivered}
        href={guests('delivered')}
      />
      <Count
        label="Failed"
        icon="alert-circle"
        color={failed > 0 ? 'bad' : 'muted'}
        value={formatCount(failed)}
        detail={failed > 0 ? 'To fix or resend' : 'Nothing to fix'}
        href={guests('failed')}
      />
      <Count
        label="Checked in"
        icon="enter"
        color="info"
        value={formatCount(checkedIn)}
        detail={peopleOf(peopleIn)}
        href={guests('checked_in')}
      />
      <Count
        label="Contributions total"
        icon="gift"
        color="brand"
        value={money(contributions.total)}
        detail={Number(contributions.pledged) > 0 && `${money(contributions.pledged)} of it is pledged`}
        href={dayPath(day, 'contributions')}
      />
    </View>
  );
};

export const CountsSkeleton = () => (
  <Skeleton className="flex-row flex-wrap gap-2.5">
    {Array.from({ length: 5 }, (_, tile) => (
      <View key={tile} className={TILE}>
        <Bone className="my-1 h-3 w-20" />
        <Bone className="my-1 h-6 w-12" />
        <Bone className="my-0.5 h-3 w-16" />
      </View>
    ))}
  </Skeleton>
);
