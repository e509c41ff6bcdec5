import { useTranslation } from 'react-i18next';
import { formatPhone } from '@karibu/rules/phone.js';
import { inWords } from '@karibu/rules/phrase.js';
import { Checkbox } from '@/components/ui/Checkbox';
import { ListRow } from '@/components/ui/ListRow';

const describeNumbers = ({ numbers, phone }, t) =>
  numbers.length > 1 ? t('contacts.numbers', { count: numbers.length }) : formatPhone(phone);

/** `chosen` is the guest that this contact will become, if it is ticked. */
export const ContactRow = ({ choice, chosen, onChange }) => {
  const { t } = useTranslation();
  const name = chosen?.name ?? (choice.name || t('contacts.noName'));
  if (choice.skipped && !chosen)
    return <ListRow icon="remove-circle-outline" title={name} subtitle={inWords(choice.skipped, t)} />;
  return (
    <Checkbox
      label={name}
      detail={chosen ? formatPhone(chosen.phone) : describeNumbers(choice, t)}
      checked={Boolean(chosen)}
      onChange={onChange}
      className="min-h-14 bg-surface px-gutter"
    />
  );
};
