import { router } from 'expo-router';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { usePlanned } from '@/hooks/reminders/usePlan';
import { sendPath } from '@/lib/shell/routes';

const listed = (names) => names.join(', ').replace(/, (\w+)$/, ' and $1');

/** Follows a save that changed `details` (see `detailsToTell`) of a day whose invitations have gone. */
export const TellGuestsSheet = ({ day, details, onClose }) => {
  const hasPlan = usePlanned(day.id).data?.some(({ state }) => state === 'planned');
  const write = () => router.replace(sendPath(day, 'reminder', { template: 'update' }));
  return (
    <Sheet open title="Tell your guests?" onClose={onClose}>
      <Text className="text-base text-label">
        The day is saved, and every card shows the new {listed(details)}. The SMS that guests already have does not.
        {hasPlan && ' Planned reminders will carry the change.'}
      </Text>
      <View className="gap-2.5">
        <Button label="Write a change of plan" icon="send" onPress={write} />
        <Button label="Not now" variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
};
