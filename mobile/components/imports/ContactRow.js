import { formatPhone } from '@karibu/rules/phone.js';
import { Checkbox } from '@/components/ui/Checkbox';
import { ListRow } from '@/components/ui/ListRow';

const describeNumbers = ({ numbers, phone }) => (numbers.length > 1 ? `${numbers.length} numbers` : formatPhone(phone));

/** `chosen` is the guest that this contact will become, if it is ticked. */
export const ContactRow = ({ choice, chosen, onChange }) => {
  const name = chosen?.name ?? (choice.name || 'No name');
  if (choice.skipped && !chosen) return <ListRow icon="remove-circle-outline" title={name} subtitle={choice.skipped} />;
  return (
    <Checkbox
      label={name}
      detail={chosen ? formatPhone(chosen.phone) : describeNumbers(choice)}
      checked={Boolean(chosen)}
      onChange={onChange}
      className="min-h-14 bg-surface px-gutter"
    />
  );
};
