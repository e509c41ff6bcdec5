import { formatPhone } from '@karibu/rules/phone.js';
import { Checkbox } from '@/components/ui/Checkbox';

const describeNumbers = ({ numbers, phone }) => (numbers.length > 1 ? `${numbers.length} numbers` : formatPhone(phone));

/** `chosen` is the guest that this contact will become, if it is ticked. */
export const ContactRow = ({ choice, chosen, onChange }) => (
  <Checkbox
    label={chosen?.name ?? (choice.name || 'No name')}
    detail={chosen ? formatPhone(chosen.phone) : (choice.skipped ?? describeNumbers(choice))}
    checked={Boolean(chosen)}
    disabled={Boolean(choice.skipped) && !chosen}
    onChange={onChange}
    className="min-h-14 bg-surface px-gutter"
  />
);
