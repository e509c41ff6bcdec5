import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PickerButton } from '@/components/ui/Picker';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { dateInWords, shortDateInWords } from '@/lib/words';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const THEME = { weekVerticalMargin: 1 };
// As tall as six weeks, so that the month arrows stay under the thumb.
const FRAME = { paddingLeft: 0, paddingRight: 0, minHeight: 348 };

// A date with no time is read as midnight in UTC.
const wholeDate = (date, t) => dateInWords(date, 'UTC', t);
const monthAndYear = (date, t) => wholeDate(date, t).split(' ').slice(-2).join(' ');

// The calendar's own header and days are too small for a thumb, and screen readers take the header for a slider.
const MonthBar = ({ month, addMonth }) => {
  const { t } = useTranslation();
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <IconButton icon="chevron-back" color="heading" label={t('days.previousMonth')} onPress={() => addMonth(-1)} />
        <Text aria-live="polite" className="text-base font-semibold text-ink">
          {monthAndYear(month.toString('yyyy-MM-dd'), t)}
        </Text>
        <IconButton icon="chevron-forward" color="heading" label={t('days.nextMonth')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} className="flex-1 text-center text-xs font-semibold text-label">
            {t(`days.weekdays.${weekday}`)}
          </Text>
        ))}
      </View>
    </View>
  );
};

const DayCell = ({ date, marking = {}, onPress }) => {
  const { t } = useTranslation();
  return (
    <Pressable
      role="radio"
      aria-checked={Boolean(marking.selected)}
      aria-label={wholeDate(date.dateString, t)}
      onPress={() => onPress(date)}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${marking.selected ? 'bg-brand' : marking.today ? 'bg-blush' : ''}`}
    >
      <Text className={`text-base ${marking.selected ? 'font-semibold text-surface' : 'text-ink'}`}>{date.day}</Text>
    </Pressable>
  );
};

/** A calendar date as `yyyy-MM-dd`, or '' for none unless it is `required`. `today` is the date at the venue. */
export const DatePicker = ({ value, today, required, onChange }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choose = (date) => {
    setOpen(false);
    onChange(date);
  };
  return (
    <>
      <PickerButton
        label={t('days.date')}
        className="min-w-[180px] flex-1"
        icon="calendar-outline"
        text={value ? `${shortDateInWords(value, 'UTC', t)} ${value.slice(0, 4)}` : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t('days.date')} onClose={() => setOpen(false)}>
        <Calendar
          initialDate={value || today}
          firstDay={1}
          hideExtraDays
          theme={THEME}
          style={FRAME}
          customHeader={MonthBar}
          dayComponent={DayCell}
          markedDates={{ [today]: { today: true }, [value]: { selected: true } }}
          onDayPress={({ dateString }) => choose(dateString)}
        />
        {value !== '' && !required && (
          <Button label={t('days.noDate')} variant="secondary" onPress={() => choose('')} />
        )}
      </Sheet>
    </>
  );
};
