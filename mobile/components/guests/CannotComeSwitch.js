import { Pressable, Switch, Text, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { COLORS } from '@/constants/colors';
import { useSaveGuest } from '@/hooks/guests/useGuests';

const TRACK = { false: COLORS.muted, true: COLORS.brand };

export const CannotComeSwitch = ({ guest }) => {
  const { mutate, isPending, variables, error } = useSaveGuest(guest.dayId);
  const isOn = isPending ? variables.notComing : Boolean(guest.notComingAt);
  const toggle = () => isPending || mutate({ id: guest.id, notComing: !isOn });
  return (
    <View className="gap-2 border-t border-hairline pt-2">
      <View className="flex-row items-center gap-3">
        <Pressable accessible={false} tabIndex={-1} onPress={toggle} className="min-h-11 flex-1 justify-center">
          <Text className="text-base text-ink">Cannot come</Text>
          <Text className="text-xs text-label">
            {isOn
              ? 'No ready-made reminders go to them. Their card still admits them.'
              : 'Turn on if they have sent apologies.'}
          </Text>
        </Pressable>
        <Switch
          aria-label="Cannot come"
          value={isOn}
          onValueChange={toggle}
          trackColor={TRACK}
          thumbColor={COLORS.surface}
          activeThumbColor={COLORS.surface}
          className="web:h-6 web:w-12"
        />
      </View>
      {error && <Notice tone="bad">{error.message}</Notice>}
    </View>
  );
};
