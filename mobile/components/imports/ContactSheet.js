import { formatPhone } from '@karibu/rules/phone.js';
import { typedGuestSchema } from '@karibu/rules/schemas.js';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useSaveForm } from '@/hooks/forms/useSaveForm';

const numberOption = ({ label, phone, isListed }) => ({
  value: phone,
  label: [formatPhone(phone), isListed ? 'on the list' : label].filter(Boolean).join(' · '),
  disabled: isListed,
});

/** Asks for what a contact leaves open: the guest's name, or which number gets the SMS. */
export const ContactSheet = ({ choice, onChoose, onClose }) => {
  const { control, submit } = useSaveForm({
    schema: typedGuestSchema,
    defaultValues: { name: choice.name, phone: choice.numbers.find(({ isListed }) => !isListed)?.phone },
    save: onChoose,
    onSaved: onClose,
  });
  return (
    <Sheet open title={choice.name ? 'Check this guest' : 'Who is this?'} onClose={onClose}>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="phone"
        label="Number for the SMS"
        options={choice.numbers.map(numberOption)}
      />
      <Button label="Select" onPress={submit} />
    </Sheet>
  );
};
