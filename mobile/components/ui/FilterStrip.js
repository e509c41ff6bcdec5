import { ScrollView, Text, View } from 'react-native';
import { useStripScroll } from '@/hooks/ui/useStripScroll';
import { formatCount } from '@/lib/words';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

/** A strip that scrolls sideways. Each of `options` is `{value, label, icon, count}`. */
export const FilterStrip = ({ label, options, value, onChange }) => {
  const [strip, onLayoutOf] = useStripScroll(value);
  return (
    <View role="radiogroup" aria-label={label} className="border-b border-hairline bg-surface">
      <ScrollView horizontal ref={strip} keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-1.5">
        {options.map((option) => {
          const chosen = option.value === value;
          const text = chosen ? 'text-tab' : 'text-label';
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              aria-label={`${option.label}, ${option.count}`}
              onPress={() => onChange(option.value)}
              onLayout={onLayoutOf(option.value)}
              className={`min-w-12 grow items-center gap-0.5 border-b-2 px-2 py-2 active:opacity-60 ${chosen ? 'border-tab' : 'border-transparent'}`}
            >
              <View className="flex-row items-center gap-1">
                <Icon name={option.icon} color={chosen ? 'tab' : 'muted'} />
                <Text className={`text-sm font-bold ${text}`}>{formatCount(option.count)}</Text>
              </View>
              <Text className={`text-xs font-semibold ${text}`}>{option.label}</Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
};
