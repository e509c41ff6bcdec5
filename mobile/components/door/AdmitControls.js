import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

function labelFor(count, { outside, isFirst }) {
  if (!isFirst) return `Admit ${count} more`;
  return count === outside ? 'Check in' : `Check in ${count} of ${outside}`;
}

/** How many are coming in now, which starts at everyone still `outside`, and the button that lets them. */
export const AdmitControls = ({ outside, isFirst, look, onAdmit }) => {
  const [chosen, setChosen] = useState(Infinity);
  const count = Math.min(chosen, outside);
  const step = (icon, label, next) => (
    <IconButton
      icon={icon}
      label={label}
      color={look.color}
      disabled={next < 1 || next > outside}
      onPress={() => setChosen(next)}
      className={`border-2 ${look.border}`}
    />
  );
  return (
    <>
      {outside > 1 && (
        <View className="flex-row items-center gap-2">
          <Text className={`flex-1 text-base font-medium ${look.text}`}>Coming in now</Text>
          {step('remove', 'One fewer', count - 1)}
          <Text className={`min-w-10 text-center text-2xl font-bold ${look.text}`}>{count}</Text>
          {step('add', 'One more', count + 1)}
        </View>
      )}
      <Pressable
        role="button"
        onPress={() => onAdmit(count)}
        className="min-h-16 items-center justify-center rounded-xl bg-surface px-4 active:opacity-70"
      >
        <Text className={`text-center text-2xl font-bold ${look.buttonText}`}>
          {labelFor(count, { outside, isFirst })}
        </Text>
      </Pressable>
    </>
  );
};
