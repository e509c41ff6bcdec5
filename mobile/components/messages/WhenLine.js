import { View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { formatLocal, instantAt, localDate } from '@karibu/rules/local-time.js';
import { dueAt, LATECOMERS, nextMorning, whenProblem } from '@karibu/rules/planned.js';
import { DatePicker } from '@/components/days/DatePicker';
import { TimePicker } from '@/components/days/TimePicker';
import { Field } from '@/components/ui/Field';
import { Picker } from '@/components/ui/Picker';
import { useNow } from '@/hooks/ui/useNow';
import { dueWords, relationWords } from '@/lib/reminders/when';
import { ChoiceLine } from './ChoiceLine';

const USUAL_MINUTES = [0, 15, 30, 45, 60, 90, 120, 180, 240, 360, LIMITS.minutesAfterStart];

const BeforeTheDay = ({ when, place, now, onChange }) => {
  const days = Array.from({ length: LIMITS.daysBefore + 1 }, (_, daysBefore) => ({ daysBefore, time: '12:00' }));
  const options = days
    .filter((day) => day.daysBefore === when.daysBefore || !whenProblem({ ...day, time: '23:59' }, place, now))
    .map((day) => ({
      value: day.daysBefore,
      label: relationWords(day),
      detail: place.startsAt && formatLocal(dueAt(day, place), place.timeZone, 'EEE d MMM'),
    }));
  return (
    <>
      <Picker
        label="Day"
        className="flex-1"
        options={options}
        value={when.daysBefore}
        onChange={(daysBefore) => onChange({ ...when, daysBefore })}
      />
      <TimePicker
        label="Time"
        className="w-[100px]"
        value={when.time}
        onChange={(time) => onChange({ ...when, time })}
      />
    </>
  );
};

const AfterTheStart = ({ when, onChange }) => (
  <Picker
    label="How long after"
    className="flex-1"
    options={[...new Set([...USUAL_MINUTES, when.minutesAfterStart])].map((value) => ({
      value,
      label: relationWords({ minutesAfterStart: value }),
    }))}
    value={when.minutesAfterStart}
    onChange={(minutesAfterStart) => onChange({ minutesAfterStart })}
  />
);

const SetTime = ({ when, place: { timeZone }, now, onChange }) => {
  const [date, time] = [localDate(when.at, timeZone), formatLocal(when.at, timeZone, 'HH:mm')];
  const set = (...moment) => onChange({ at: instantAt(...moment, timeZone) });
  return (
    <>
      <DatePicker
        required
        label="Date"
        className="flex-1"
        value={date}
        today={localDate(now, timeZone)}
        onChange={(next) => set(next, time)}
      />
      <TimePicker label="Time" className="w-[100px]" value={time} onChange={(next) => set(date, next)} />
    </>
  );
};

const FOLLOWS = "By the venue's clocks. If the day moves, this moves with it.";

/** Each kind of `when`, under the field that only it has. */
const KINDS = {
  time: {
    label: 'Before or on the day',
    Fields: BeforeTheDay,
    hint: FOLLOWS,
    first: () => ({ daysBefore: 1, time: '18:00' }),
  },
  minutesAfterStart: { label: 'After the start', Fields: AfterTheStart, hint: FOLLOWS, first: () => LATECOMERS.when },
  at: {
    label: 'At a set time',
    Fields: SetTime,
    hint: "By the venue's clocks. It stays if the day moves.",
    first: nextMorning,
  },
};

/** When a draft goes. One that is planned already is sent now from Reminders, and not from here. */
export const WhenLine = ({ event, day, draft: { when }, due, planned, change }) => {
  const now = useNow();
  const place = { startsAt: day.startsAt, timeZone: event.timeZone };
  const chosen = Object.keys(KINDS).find((field) => when && field in when) ?? 'now';
  const { Fields, hint } = KINDS[chosen] ?? {};
  const options = Object.entries(KINDS).map(([value, { label }]) => ({ value, label }));
  return (
    <ChoiceLine
      label="When"
      options={planned ? options : [{ value: 'now', label: 'Now' }, ...options]}
      value={chosen}
      shown={when && { label: relationWords(when), detail: due && dueWords(due, event) }}
      onChange={(next) => change({ when: KINDS[next]?.first(now, event.timeZone) ?? null })}
    >
      <Field hint={hint} error={when && whenProblem(when, place, now)?.message}>
        <View className="flex-row gap-2.5">
          {when && <Fields {...{ when, place, now }} onChange={(next) => change({ when: next })} />}
        </View>
      </Field>
    </ChoiceLine>
  );
};
