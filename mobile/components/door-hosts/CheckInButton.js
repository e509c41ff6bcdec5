import { useState } from 'react';
import { Text, View } from 'react-native';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { toast } from '@/components/ui/Toast';
import { useCheckIn } from '@/hooks/door-hosts/useGuestAtDoor';
import { peopleOf } from '@/lib/words';

const HeadCount = ({ count, most, onChange }) => {
  const step = (icon, label, next) => (
    <IconButton
      {...{ icon, label }}
      disabled={next < 1 || next > most}
      onPress={() => onChange(next)}
      className="border border-line"
    />
  );
  return (
    <View className="flex-row items-center gap-2">
      <Text className="flex-1 text-base font-medium text-ink">Coming in now</Text>
      {step('remove', 'One fewer', count - 1)}
      <Text className="min-w-10 text-center text-2xl font-bold text-ink">{count}</Text>
      {step('add', 'One more', count + 1)}
    </View>
  );
};

/** Checks in a guest, or the rest of their party, with no card to scan. */
export const CheckInButton = ({ guest }) => {
  const outside = guest.partySize - guest.checkedInCount;
  const [chosen, setChosen] = useState(Infinity);
  const count = Math.min(chosen, outside);
  const checkIn = useCheckIn(guest);
  return (
    <ConfirmButton
      label={guest.checkedInAt ? 'Admit more' : 'Check in'}
      icon="enter-outline"
      small
      title={guest.checkedInAt ? `Admit more of ${guest.name}?` : `Check in ${guest.name}?`}
      message="They count as inside at every gate, and the door log names you."
      confirmLabel={`Check in ${peopleOf(count)}`}
      onConfirm={() => checkIn.mutateAsync(count).then(() => toast(`${peopleOf(count)} checked in`))}
    >
      {outside > 1 && <HeadCount count={count} most={outside} onChange={setChosen} />}
    </ConfirmButton>
  );
};
