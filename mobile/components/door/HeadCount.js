import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

const ON_WHITE = { text: 'text-ink', color: 'ink', border: 'border-line' };

/**
 * How many are coming in now, from 1 to `most`. `look` has the `text` and `border` classes, and the icons' `color`.
 * `children` stand between the two steps, in place of the label and the number.
 */
export const HeadCount = ({ count, most, look = ON_WHITE, onChange, children }) => {
  const { t } = useTranslation();
  const step = (icon, label, next) => (
    <IconButton
      icon={icon}
      label={label}
      color={look.color}
      disabled={next < 1 || next > most}
      onPress={() => onChange(next)}
      className={`border-2 ${look.border}`}
    />
  );
  return (
    <View className="flex-row items-center gap-2">
      {!children && <Text className={`flex-1 text-base font-medium ${look.text}`}>{t('door.admit.comingIn')}</Text>}
      {step('remove', t('door.admit.fewer'), count - 1)}
      {children ?? <Text className={`min-w-10 text-center text-2xl font-bold ${look.text}`}>{count}</Text>}
      {step('add', t('door.admit.more'), count + 1)}
    </View>
  );
};
