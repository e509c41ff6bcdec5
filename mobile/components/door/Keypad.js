import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';

const ROWS = ['123', '456', '789'];

const Key = ({ label, isCompact, isQuiet, onPress, children }) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={onPress}
    className={`flex-1 items-center justify-center rounded-xl active:bg-petal web:touch-manipulation ${isCompact ? 'h-11' : 'h-16'} ${isQuiet ? '' : 'border border-line bg-surface'}`}
  >
    {children}
  </Pressable>
);

/** It takes no tap while it `isResting`. */
export const Keypad = ({ isCompact, isResting, onDigit, onDelete, onClear }) => {
  const { t } = useTranslation();
  const gap = isCompact ? 'gap-1' : 'gap-1.5';
  const digitKey = (digit) => (
    <Key key={digit} label={digit} isCompact={isCompact} onPress={() => onDigit(digit)}>
      <Text maxFontSizeMultiplier={1.2} className="text-3xl font-semibold text-ink">
        {digit}
      </Text>
    </Key>
  );
  return (
    <View
      role="group"
      aria-label={t('door.code.keypad')}
      pointerEvents={isResting ? 'none' : 'auto'}
      className={`px-2 pb-1.5 ${gap}`}
    >
      {ROWS.map((row) => (
        <View key={row} className={`flex-row ${gap}`}>
          {[...row].map(digitKey)}
        </View>
      ))}
      <View className={`flex-row ${gap}`}>
        <Key label={t('door.code.clear')} isCompact={isCompact} isQuiet onPress={onClear}>
          <Text className="text-base font-semibold text-label">{t('door.code.clear')}</Text>
        </Key>
        {digitKey('0')}
        <Key label={t('door.code.delete')} isCompact={isCompact} isQuiet onPress={onDelete}>
          <Icon name="backspace-outline" size={28} color="label" />
        </Key>
      </View>
    </View>
  );
};
