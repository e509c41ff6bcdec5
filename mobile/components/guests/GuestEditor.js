import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone, readPhone } from '@karibu/rules/phone.js';
import { guestSchema } from '@karibu/rules/schemas.js';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormError } from '@/components/ui/Field';
import { toast } from '@/components/ui/Toast';
import { UnsavedChanges } from '@/components/ui/UnsavedChanges';
import { useSaveGuest } from '@/hooks/guests/useGuests';
import { usePractice } from '@/hooks/remote/usePractice';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { GuestFields } from './GuestFields';

export const GuestEditor = ({ event, guest, onClose }) => {
  const { t } = useTranslation();
  const phoneOptions = { country: event.country, practice: usePractice() };
  const saveGuest = useSaveGuest(guest.dayId);
  const [question, setQuestion] = useState(null);
  const form = useSaveForm({
    schema: guestSchema(phoneOptions),
    stored: {
      name: guest.name,
      phone: guest.phone && formatPhone(guest.phone),
      partySize: String(guest.partySize),
      notes: guest.notes,
    },
    save: (changes) => saveGuest.mutateAsync({ id: guest.id, ...changes }),
    onSaved: () => {
      toast(t('guests.form.saved'));
      onClose();
    },
  });
  const { isDirty } = form.formState;

  // A first number keeps the card. Changing or removing one ends it, since it is on that phone.
  const saveOrAsk = () => {
    const typed = form.getValues('phone');
    const phone = typed === null ? null : readPhone(typed, phoneOptions).phone;
    if (guest.phone === null || phone === guest.phone || (typed !== null && !phone)) form.submit();
    else setQuestion({ key: phone ? 'newNumber' : 'noNumber', phone: phone && formatPhone(phone) });
  };

  return (
    <Card icon="person" title={t('guests.form.edit')}>
      <GuestFields form={form} holder={saveGuest.error?.body?.holder} onSubmit={saveOrAsk} />
      <FormError control={form.control} />
      <View className="flex-row gap-2.5">
        <Button label={t('common.cancel')} variant="secondary" disabled={form.busy} onPress={onClose} />
        <Button label={t('guests.form.save')} className="flex-1" busy={form.busy} onPress={saveOrAsk} />
      </View>
      {question && (
        <ConfirmSheet
          open
          title={t(`guests.form.${question.key}.title`)}
          message={t(`guests.form.${question.key}.message`, { name: guest.name, phone: question.phone })}
          confirmLabel={t(`guests.form.${question.key}.confirm`)}
          onConfirm={form.submit}
          onClose={() => setQuestion(null)}
        />
      )}
      <UnsavedChanges when={isDirty} />
    </Card>
  );
};
