import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { phone } from '@karibu/rules/fields.js';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useSaveGuest } from '@/hooks/guests/useGuests';
import { usePractice } from '@/hooks/remote/usePractice';
import { useSaveForm } from '@/hooks/forms/useSaveForm';

/** Corrects the number of a not-reached `row`, and calls `onFixed(guest)`. */
export const FixNumberSheet = ({ row, onFixed, onClose }) => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const saveGuest = useSaveGuest(day.id);
  const newNumber = phone({ country: event.country, practice: usePractice() }).refine(
    (number) => number !== row.phone,
    'notReached.fix.same',
  );
  const { control, busy, submit } = useSaveForm({
    schema: z.object({ phone: newNumber }),
    defaultValues: { phone: row.phone },
    save: (fields) => saveGuest.mutateAsync({ id: row.guestId, ...fields }),
    onSaved: onFixed,
  });
  return (
    <Sheet open title={t('notReached.actions.fix')} subtitle={row.name} onClose={onClose}>
      <TextField
        control={control}
        name="phone"
        label={t('notReached.fix.phone')}
        inputMode="tel"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <Notice tone="warn">{t('notReached.fix.newCard')} </Notice>
      <FormError control={control} />
      <Button label={t('notReached.fix.save')} busy={busy} onPress={submit} />
    </Sheet>
  );
};
