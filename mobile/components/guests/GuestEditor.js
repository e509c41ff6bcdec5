import { useState } from 'react';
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
  const phoneOptions = { country: event.country, practice: usePractice() };
  const saveGuest = useSaveGuest(guest.dayId);
  const [newPhone, setNewPhone] = useState(null);
  const form = useSaveForm({
    schema: guestSchema(phoneOptions),
    stored: {
      name: guest.name,
      phone: formatPhone(guest.phone),
      partySize: String(guest.partySize),
      notes: guest.notes,
    },
    save: (changes) => saveGuest.mutateAsync({ id: guest.id, ...changes }),
    onSaved: () => {
      toast('Guest saved');
      onClose();
    },
  });
  const { isDirty, dirtyFields } = form.formState;

  const saveOrAsk = () => {
    const { phone } = readPhone(form.getValues('phone'), phoneOptions);
    if (dirtyFields.phone && phone && phone !== guest.phone) setNewPhone(phone);
    else form.submit();
  };

  return (
    <Card icon="person" title="Edit guest">
      <GuestFields form={form} onSubmit={saveOrAsk} />
      <FormError control={form.control} />
      <View className="flex-row gap-2.5">
        <Button label="Cancel" variant="secondary" disabled={form.busy} onPress={onClose} />
        <Button label="Save guest" className="flex-1" busy={form.busy} onPress={saveOrAsk} />
      </View>
      <ConfirmSheet
        open={Boolean(newPhone)}
        title="A new number makes a new card"
        message={`The link, QR code and door code of ${guest.name} will stop working. Send an invitation to ${formatPhone(newPhone ?? '')} afterwards.`}
        confirmLabel="Change number"
        onConfirm={form.submit}
        onClose={() => setNewPhone(null)}
      />
      <UnsavedChanges when={isDirty} />
    </Card>
  );
};
