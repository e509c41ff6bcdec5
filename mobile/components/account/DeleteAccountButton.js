import { useState } from 'react';
import { formatPhone } from '@karibu/rules/phone.js';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useDeleteAccount, useUser } from '@/hooks/account/useUser';
import { useBacklog } from '@/hooks/door/useDoor';
import { useEvents } from '@/hooks/events/useEvents';
import { countOf } from '@/lib/words';

export const DeleteAccountButton = () => {
  const [open, setOpen] = useState(false);
  const user = useUser();
  const owned = useEvents().data?.filter(({ role }) => role === 'owner') ?? [];
  const { waiting } = useBacklog();
  const { mutateAsync } = useDeleteAccount(user);
  if (!user) return null;
  return (
    <>
      <Button label="Delete account" icon="trash-outline" variant="danger" onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        title="Delete your account?"
        message={`Your name and your number, ${formatPhone(user.phone)}, are erased for good, and you leave every team. Events that you deleted can no longer be restored. Contributions and check-ins that you recorded stay with their events.`}
        confirmLabel="Delete account"
        destructive
        disabled={owned.length > 0}
        onConfirm={mutateAsync}
        onClose={() => setOpen(false)}
      >
        {owned.length > 0 && (
          <Notice tone="warn">
            First hand over or delete what you own: {owned.map(({ title }) => title).join(', ')}.
          </Notice>
        )}
        {waiting > 0 && <Notice tone="warn">{countOf(waiting, 'check-in')} not synced yet will be lost.</Notice>}
      </ConfirmSheet>
    </>
  );
};
