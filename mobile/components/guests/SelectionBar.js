import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { selectGuests } from '@/hooks/guests/useGuestSelection';
import { useOnline } from '@/hooks/remote/useOnline';
import { sendPath } from '@/lib/shell/routes';
import { formatCount } from '@/lib/words';

/** Chooses all of the guests `shown`, and sends to the `selection`, which may hold others too. */
export const SelectionBar = ({ day, shown, selection }) => {
  const online = useOnline();
  const { ids, mark } = selection;
  const disabled = ids.size === 0 || !online;
  const send = (kind) => {
    selectGuests(day.id, [...ids]);
    router.push(`${sendPath(day, kind)}&audience=selected`);
  };
  return (
    <>
      <View className="-my-1 flex-row items-center gap-3">
        <Checkbox
          className="flex-1"
          label={`All ${formatCount(shown.length)} shown`}
          disabled={shown.length === 0}
          checked={shown.length > 0 && shown.every(({ id }) => ids.has(id))}
          onChange={(checked) => mark(shown, checked)}
        />
        <Text aria-live="polite" className="text-base font-semibold text-heading">
          {formatCount(ids.size)} selected
        </Text>
      </View>
      {!online && <Text className="text-sm text-label">Sending needs a connection.</Text>}
      <View className="flex-row gap-2.5">
        <Button
          label="Remind"
          icon="notifications-outline"
          variant="secondary"
          className="flex-1"
          disabled={disabled}
          onPress={() => send('reminder')}
        />
        <Button
          label="Invite"
          icon="paper-plane"
          className="flex-1"
          disabled={disabled}
          onPress={() => send('invite')}
        />
      </View>
    </>
  );
};
