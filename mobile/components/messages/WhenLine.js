import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { formatLocal, instantAt, localDate } from '@karibu/rules/local-time.js';
import { dueAt, LATECOMERS, nextMorning, THANKS, whenProblem } from '@karibu/rules/planned.js';
import { DatePicker } from '@/components/days/DatePicker';
import { TimePicker } from '@/components/days/TimePicker';
import { Field } from '@/components/ui/Field';
import { Picker } from '@/components/ui/Picker';
import { useNow } from '@/hooks/ui/useNow';
import { dayStartOf } from '@/lib/reminders/timeline';
import { dueWords, relationWords } from '@/lib/reminders/when';
import { shortDateInWords } from '@/lib/words';
import { ChoiceLine } from './ChoiceLine';

const USUAL_MINUTES = [0, 15, 30, 45, 60, 90, 120, 180, 240, 360, LIMITS.minutesAfterStart];
const FEWEST_DAYS = { daysBefore: 0, daysAfter: 1 };

/** `kind` is `daysBefore` or `daysAfter`. */
const DayAndTime = ({ kind, when, dayStart, now, onChange }) => {
  const { t } = useTranslation();
  const on = (days, time = '12:00') => ({ [kind]: days, time });
  const options = Array.from({ length: LIMITS[kind] + 1 }, (_, days) => days)
    .slice(FEWEST_DAYS[kind])
    .filter((days) => days === when[kind] || !whenProblem(on(days, '23:59'), dayStart, now))
    .map((days) => ({
      value: days,
      label: relationWords(on(days), t),
      detail: dayStart.startsAt && shortDateInWords(dueAt(on(days), dayStart), dayStart.timeZone, t),
    }));
  return (
    <>
      <Picker
        label={t('reminders.when.day')}
        className="min-w-[180px] flex-1"
        options={options}
        value={when[kind]}
        onChange={(days) => onChange(on(days, when.time))}
      />
      <TimePicker value={when.time} onChange={(time) => onChange(on(when[kind], time))} />
    </>
  );
};

const AfterTheStart = ({ when, onChange }) => {
  const { t } = useTranslation();
  return (
    <Picker
      label={t('reminders.when.howLongAfter')}
      className="flex-1"
      options={[...new Set([...USUAL_MINUTES, when.minutesAfterStart])].map((value) => ({
        value,
        label: relationWords({ minutesAfterStart: value }, t),
      }))}
      value={when.minutesAfterStart}
      onChange={(minutesAfterStart) => onChange({ minutesAfterStart })}
    />
  );
};

const SetTime = ({ when, dayStart: { timeZone }, now, onChange }) => {
  const [date, time] = [localDate(when.at, timeZone), formatLocal(when.at, timeZone, 'HH:mm')];
  const set = (...moment) => onChange({ at: instantAt(...moment, timeZone) });
  return (
    <>
      <DatePicker required value={date} today={localDate(now, timeZone)} onChange={(next) => set(next, time)} />
      <TimePicker value={time} onChange={(next) => set(date, next)} />
    </>
  );
};

/** Each kind of `when`, under the field that only it has. */
const KINDS = {
  daysBefore: { Fields: DayAndTime, first: () => ({ daysBefore: 1, time: '18:00' }) },
  minutesAfterStart: { Fields: AfterTheStart, first: () => LATECOMERS.when },
  daysAfter: { Fields: DayAndTime, first: () => THANKS.when },
  at: { Fields: SetTime, first: nextMorning },
};

/** When a draft goes. One that is planned already is sent now from Reminders, and not from here. */
export const WhenLine = ({ event, day, draft: { when }, due, planned, change }) => {
  const { t } = useTranslation();
  const now = useNow();
  const dayStart = dayStartOf(day, event);
  const kind = Object.keys(KINDS).find((field) => when && field in when) ?? 'now';
  const { Fields } = KINDS[kind] ?? {};
  const kinds = [...(planned ? [] : ['now']), ...Object.keys(KINDS)];
  const moment = due && dueWords(due, event, t);
  return (
    <ChoiceLine
      label={t('reminders.when.label')}
      options={kinds.map((value) => ({ value, label: t(`reminders.when.kinds.${value}`) }))}
      value={kind}
      shown={when && { label: relationWords(when, t), detail: moment }}
      onChange={(next) => change({ when: KINDS[next]?.first(now, event.timeZone) ?? null })}
    >
      <Field
        hint={moment && t(when.at ? 'reminders.when.stays' : 'reminders.when.follows', { moment })}
        error={when && whenProblem(when, dayStart, now)?.message}
      >
        <View className="flex-row flex-wrap gap-2.5">
          {when && <Fields {...{ kind, when, dayStart, now }} onChange={(next) => change({ when: next })} />}
        </View>
      </Field>
    </ChoiceLine>
  );
};
