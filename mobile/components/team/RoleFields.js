import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/ui/Chips';

const ROLE_OPTIONS = [
  { value: 'editor', label: 'Editor', icon: 'create-outline' },
  { value: 'scanner', label: 'Scanner', icon: 'qr-code-outline' },
];

const WHAT_THEY_CAN_DO = {
  editor: 'Manages guests, sends SMS and records contributions, on every day.',
  scanner: 'Checks guests in at the door. Sees names and party sizes, and nothing else.',
};

const EITHER = 'An editor sees and changes everything. A scanner only checks guests in.';

/** A member's role, and for a scanner which of `days` are theirs. */
export const RoleFields = ({ control, days }) => {
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <ChoiceField
        control={control}
        name="role"
        label="Role"
        hint={WHAT_THEY_CAN_DO[role] ?? EITHER}
        options={ROLE_OPTIONS}
      />
      {role === 'scanner' && (
        <ChoiceField
          control={control}
          name="dayIds"
          label="Days at the door"
          multiple
          options={days.map(({ id, label }) => ({ value: id, label }))}
        />
      )}
    </>
  );
};
