import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { PickerButton } from '@/components/ui/Picker';
import { Sheet } from '@/components/ui/Sheet';

const twoDigitSteps = (length, step) => Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));
const HOURS = twoDigitSteps(24, 1);
const MINUTES = twoDigitSteps(12, 5);

const NumberGrid = ({ label, numbers, value, onChange }) => (
  <Field label={label}>
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
      {numbers.map((number) => (
        <Pressable
          key={number}
          role="radio"
          aria-checked={number === value}
          onPress={() => onChange(number)}
          className={`min-h-11 w-[16.6%] items-center justify-center rounded-full active:opacity-60 ${number === value ? 'bg-brand' : ''}`}
        >
          <Text className={`text-base ${number === value ? 'font-semibold text-surface' : 'text-ink'}`}>{number}</Text>
        </Pressable>
      ))}
    </View>
  </Field>
);

/** A time on the 24-hour clock as `HH:mm`, or '' for none. */
export const TimePicker = ({ value, onChange, ...button }) => {
  const [open, setOpen] = useState(false);
  const [hour, minute] = value.split(':');
  return (
    <>
      <PickerButton {...button} icon="time-outline" text={value || undefined} onPress={() => setOpen(true)} />
      <Sheet open={open} title={button.label} onClose={() => setOpen(false)}>
        <NumberGrid
          label="Hour, on the 24-hour clock"
          numbers={HOURS}
          value={hour}
          onChange={(next) => onChange(`${next}:${minute ?? '00'}`)}
        />
        <NumberGrid
          label="Minutes"
          numbers={MINUTES}
          value={minute}
          onChange={(next) => onChange(`${hour || '12'}:${next}`)}
        />
        <Button label="Done" onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
};
