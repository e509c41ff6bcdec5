import { useTranslation } from 'react-i18next';
import { Switch, Text, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Pressable } from '@/components/ui/Pressable';
import { COLORS } from '@/constants/colors';
import { useSaveGuest } from '@/hooks/guests/useGuests';
import { explain } from '@/lib/language/explain';

const TRACK = { false: COLORS.muted, true: COLORS.brand };

/** Stops reminders for a guest who asked a host. A stop that the guest made on their card is theirs to lift. */
export const StopTextsSwitch = ({ guest }) => {
  const { t } = useTranslation();
  const { mutate, isPending, variables, error } = useSaveGuest(guest.dayId);
  const isOn = isPending ? variables.optedOut : Boolean(guest.optedOutAt);
  const isTheirs = Boolean(guest.optedOutAt) && !guest.optedOutByHost;
  const toggle = () => isPending || isTheirs || mutate({ id: guest.id, optedOut: !isOn });
  const state = isTheirs ? 'theirs' : isOn ? 'on' : 'off';
  return (
    <View className="gap-2 border-t border-hairline pt-2">
      <View className="flex-row items-center gap-3">
        <Pressable accessible={false} tabIndex={-1} onPress={toggle} className="min-h-11 flex-1 justify-center">
          <Text className="text-base text-ink">{t('guests.stop.label')}</Text>
          <Text className="text-xs text-label">{t(`guests.stop.hints.${state}`)}</Text>
        </Pressable>
        <Switch
          aria-label={t('guests.stop.label')}
          value={isOn}
          disabled={isTheirs}
          onValueChange={toggle}
          trackColor={TRACK}
          thumbColor={COLORS.surface}
          activeThumbColor={COLORS.surface}
          className="web:h-6 web:w-12"
        />
      </View>
      {error && <Notice tone="bad">{explain(error, t)}</Notice>}
    </View>
  );
};
