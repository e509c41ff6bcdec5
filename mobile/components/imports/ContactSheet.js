import { useTranslation } from 'react-i18next';
import { formatPhone } from '@karibu/rules/phone.js';
import { typedGuestSchema } from '@karibu/rules/schemas.js';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useSaveForm } from '@/hooks/forms/useSaveForm';

const numberOption = ({ label, phone, isListed }, t) => ({
  value: phone,
  label: [formatPhone(phone), isListed ? t('contacts.onList') : label].filter(Boolean).join(' · '),
  disabled: isListed,
});

/** Asks for what a contact leaves open: the guest's name, or which number gets the SMS. */
export const ContactSheet = ({ choice, onChoose, onClose }) => {
  const { t } = useTranslation();
  const { control, submit } = useSaveForm({
    schema: typedGuestSchema,
    defaultValues: { name: choice.name, phone: choice.numbers.find(({ isListed }) => !isListed)?.phone },
    save: onChoose,
    onSaved: onClose,
  });
  return (
    <Sheet open title={choice.name ? t('contacts.check') : t('contacts.who')} onClose={onClose}>
      <TextField control={control} name="name" label={t('contacts.name')} autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="phone"
        label={t('contacts.number')}
        options={choice.numbers.map((number) => numberOption(number, t))}
      />
      <Button label={t('contacts.select')} onPress={submit} />
    </Sheet>
  );
};
