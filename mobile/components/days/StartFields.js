import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { instantAt, localDate } from '@karibu/rules/local-time.js';
import { spokenDate, spokenTime } from '@karibu/rules/spoken-time.js';
import { Field } from '@/components/ui/Field';
import { useNow } from '@/hooks/ui/useNow';
import { zoneName } from '@/lib/events/countries';
import { DatePicker } from './DatePicker';
import { TimePicker } from './TimePicker';

function asGuestsRead(date, time, { timeZone, language }, t) {
  const startsAt = instantAt(date, time, timeZone);
  return t('days.guestsRead', {
    date: spokenDate(startsAt, timeZone, language),
    time: spokenTime(startsAt, timeZone, language),
  });
}

/** The form's `date` and `time`, on the clocks of the event's venue wherever this device is. */
export const StartFields = ({ control, event }) => {
  const { t } = useTranslation();
  const { field: date, fieldState: dateState } = useController({ control, name: 'date', rules: { deps: ['time'] } });
  const { field: time, fieldState: timeState } = useController({ control, name: 'time', rules: { deps: ['date'] } });
  const today = localDate(useNow(), event.timeZone);
  const reading = date.value && time.value && asGuestsRead(date.value, time.value, event, t);

  const chooseDate = (chosen) => {
    if (!chosen) time.onChange('');
    date.onChange(chosen);
  };

  return (
    <Field
      error={(dateState.error ?? timeState.error)?.message}
      hint={`${t('days.timeAsIn', { city: zoneName(event.timeZone) })} ${reading}`.trim()}
    >
      <View className="flex-row flex-wrap gap-2.5">
        <DatePicker value={date.value} today={today} onChange={chooseDate} />
        <TimePicker value={time.value} onChange={time.onChange} />
      </View>
    </Field>
  );
};
