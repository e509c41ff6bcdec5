import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { DAY_LABELS, DAY_TYPES } from '@karibu/rules/day-types.js';
import { LIMITS } from '@karibu/rules/limits.js';
import { ChoiceField } from '@/components/ui/Chips';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { DAY_ICONS } from '@/constants/day-icons';
import { useSaveDay } from '@/hooks/days/useDays';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { blankDay, dayFormSchema, toDayForm } from '@/lib/days/day-form';
import { StartFields } from './StartFields';

const TYPES = DAY_TYPES.map((type) => ({ value: type, label: DAY_LABELS[type], icon: DAY_ICONS[type] }));

/** Edits the day of the address, or adds one where it has none. */
export const DayForm = ({ onSaved, children, ...screen }) => {
  const { event, days, day } = useWorkspace();
  const saveDay = useSaveDay(event.id);
  // After a try whose answer was lost the day is read again, and the next try has no changes left to show for it.
  const tried = useRef({});
  const form = useSaveForm({
    schema: dayFormSchema,
    [day ? 'stored' : 'defaultValues']: toDayForm(day ?? blankDay(days), event.timeZone),
    save: (fields) => {
      Object.assign(tried.current, fields);
      return saveDay.mutateAsync({ id: day?.id, ...fields });
    },
    onSaved: (saved) => {
      toast('Day saved');
      onSaved(saved, tried.current);
    },
  });
  const { control } = form;
  const [type, cardMessage] = useWatch({ control, name: ['type', 'cardMessage'] });

  return (
    <FormScreen form={form} subtitle={event.title} {...screen}>
      <ChoiceField control={control} name="type" label="Type" options={TYPES} />
      <TextField
        control={control}
        name="label"
        label="Label"
        placeholder={DAY_LABELS[type]}
        hint="Optional. Your own name for this day."
      />
      <StartFields control={control} event={event} />
      <TextField
        control={control}
        name="venue"
        label="Venue"
        placeholder="Diamond Jubilee Hall"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="cardMessage"
        label="Card message"
        multiline
        hint={`Shown on each guest’s card. ${[...cardMessage].length} of ${LIMITS.cardMessage} characters.`}
      />
      {children}
    </FormScreen>
  );
};
