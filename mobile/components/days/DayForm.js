import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DAY_TYPES } from '@karibu/rules/day-types.js';
import { LIMITS } from '@karibu/rules/limits.js';
import { dayName } from '@karibu/rules/spoken-time.js';
import { ChoiceField } from '@/components/ui/Chips';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { DAY_ICONS } from '@/constants/day-icons';
import { useSaveDay } from '@/hooks/days/useDays';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { blankDay, dayFormSchema, newStartInThePast, toDayForm } from '@/lib/days/day-form';
import { dateInWords, languageOf, timeInWords } from '@/lib/words';
import { StartFields } from './StartFields';

/** Edits the day of the address, or adds one where it has none. */
export const DayForm = ({ onSaved, children, ...screen }) => {
  const { t } = useTranslation();
  const { event, days, day } = useWorkspace();
  const saveDay = useSaveDay(event.id);
  const [pastStart, setPastStart] = useState(null);
  const form = useSaveForm({
    schema: dayFormSchema,
    [day ? 'stored' : 'defaultValues']: toDayForm(day ?? blankDay(days), event.timeZone),
    save: (fields) => saveDay.mutateAsync({ id: day?.id, ...fields }),
    onSaved: (saved) => {
      toast(t('days.saved'));
      onSaved(saved);
    },
  });
  const { control } = form;
  const [type, cardMessage] = useWatch({ control, name: ['type', 'cardMessage'] });

  function saveOrAsk() {
    const start = newStartInThePast(form.getValues(), day, event.timeZone, Date.now());
    return start ? setPastStart(start) : form.submit();
  }

  return (
    <FormScreen form={form} subtitle={event.title} onSave={saveOrAsk} {...screen}>
      <ChoiceField
        control={control}
        name="type"
        label={t('days.type')}
        options={DAY_TYPES.map((value) => ({ value, label: t(`days.types.${value}`), icon: DAY_ICONS[value] }))}
      />
      <TextField
        control={control}
        name="label"
        label={t('days.label')}
        placeholder={dayName({ type }, languageOf(t))}
        hint={t('days.labelHint')}
      />
      <StartFields control={control} event={event} />
      <TextField
        control={control}
        name="venue"
        label={t('days.venue')}
        placeholder={t('days.venueExample')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="cardMessage"
        label={t('days.cardMessage')}
        multiline
        hint={t('days.cardMessageHint', { length: [...cardMessage].length, most: LIMITS.cardMessage })}
      />
      {children}
      {pastStart && (
        <ConfirmSheet
          open
          title={t('days.past.question')}
          message={t('days.past.message', {
            date: dateInWords(pastStart, event.timeZone, t),
            time: timeInWords(pastStart, event.timeZone, t),
          })}
          confirmLabel={t('days.past.confirm')}
          cancelLabel={t('days.past.change')}
          onConfirm={() => void form.submit()}
          onClose={() => setPastStart(null)}
        />
      )}
    </FormScreen>
  );
};
