import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { PickerButton } from '@/components/ui/Picker';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { swahiliTime } from '@/lib/reminders/when';
import { languageOf } from '@/lib/words';

const twoDigitSteps = (length, step) => Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));
const HOURS = twoDigitSteps(24, 1);
const MINUTES = twoDigitSteps(12, 5);

/** "09" → "saa 3". */
const swahiliHour = (hour) => swahiliTime(`${hour}:00`).split(':')[0];

const NumberGrid = ({ label, numbers, value, noteOf, onChange }) => (
  <Field label={label}>
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap">
      {numbers.map((number) => (
        <Pressable
          key={number}
          role="radio"
          aria-checked={number === value}
          onPress={() => onChange(number)}
          className={`min-h-11 w-[16.6%] items-center justify-center rounded-xl active:opacity-60 ${number === value ? 'bg-brand' : ''}`}
        >
          <Text className={`text-base ${number === value ? 'font-semibold text-surface' : 'text-ink'}`}>{number}</Text>
          {noteOf && (
            <Text className={`-mt-1 text-xs ${number === value ? 'text-surface' : 'text-label'}`}>
              {noteOf(number)}
            </Text>
          )}
        </Pressable>
      ))}
    </View>
  </Field>
);

/** A time on the 24-hour clock as `HH:mm`, or '' for none. Where Kiswahili is spoken, its hour stands beside each. */
export const TimePicker = ({ value, onChange }) => {
  const { t } = useTranslation();
  const isSwahili = [useWorkspace().event.language, languageOf(t)].includes('sw');
  const [open, setOpen] = useState(false);
  const [hour, minute] = value.split(':');
  const text = (isSwahili && value ? `${value} (${swahiliTime(value)})` : value) || undefined;
  return (
    <>
      <PickerButton
        label={t('days.time')}
        placeholder="--:--"
        className={isSwahili ? 'w-full' : 'w-[100px]'}
        icon="time-outline"
        text={text}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('days.time')}
        subtitle={isSwahili ? (text ?? '--:--') : undefined}
        onClose={() => setOpen(false)}
      >
        <NumberGrid
          label={t('days.hour')}
          numbers={HOURS}
          value={hour}
          noteOf={isSwahili && swahiliHour}
          onChange={(next) => onChange(`${next}:${minute ?? '00'}`)}
        />
        <NumberGrid
          label={t('days.minutes')}
          numbers={MINUTES}
          value={minute}
          onChange={(next) => onChange(`${hour || '12'}:${next}`)}
        />
        <Button label={t('common.done')} onPress={() => setOpen(false)} />
      </Sheet>
    </>
  );
};
