import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PickerButton } from '@/components/ui/Picker';
import { Sheet } from '@/components/ui/Sheet';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const THEME = { weekVerticalMargin: 1 };
// As tall as six weeks, so that the month arrows stay under the thumb.
const FRAME = { paddingLeft: 0, paddingRight: 0, minHeight: 348 };

// The calendar's own header and days are too small for a thumb, and screen readers take the header for a slider.
const MonthBar = ({ month, addMonth }) => (
  <View>
    <View className="flex-row items-center justify-between">
      <IconButton icon="chevron-back" color="heading" label="Previous month" onPress={() => addMonth(-1)} />
      <Text aria-live="polite" className="text-base font-semibold text-ink">
        {month.toString('MMMM yyyy')}
      </Text>
      <IconButton icon="chevron-forward" color="heading" label="Next month" onPress={() => addMonth(1)} />
    </View>
    <View aria-hidden className="flex-row py-1">
      {WEEKDAYS.map((weekday) => (
        <Text key={weekday} className="flex-1 text-center text-xs font-semibold text-label">
          {weekday}
        </Text>
      ))}
    </View>
  </View>
);

const DayCell = ({ date, marking = {}, onPress }) => (
  <Pressable
    role="radio"
    aria-checked={Boolean(marking.selected)}
    aria-label={format(parseISO(date.dateString), 'EEEE d MMMM yyyy')}
    onPress={() => onPress(date)}
    className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${marking.selected ? 'bg-brand' : marking.today ? 'bg-blush' : ''}`}
  >
    <Text className={`text-base ${marking.selected ? 'font-semibold text-surface' : 'text-ink'}`}>{date.day}</Text>
  </Pressable>
);

/** A calendar date as `yyyy-MM-dd`, or '' for none unless it is `required`. `today` is the date at the venue. */
export const DatePicker = ({ value, today, required, onChange, ...button }) => {
  const [open, setOpen] = useState(false);
  const choose = (date) => {
    setOpen(false);
    onChange(date);
  };
  return (
    <>
      <PickerButton
        {...button}
        icon="calendar-outline"
        text={value ? format(parseISO(value), 'EEE d MMM yyyy') : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={button.label} onClose={() => setOpen(false)}>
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
        {value !== '' && !required && <Button label="No date yet" variant="secondary" onPress={() => choose('')} />}
      </Sheet>
    </>
  );
};
