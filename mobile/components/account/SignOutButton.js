import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useBacklog } from '@/hooks/door/useDoor';
import { useSignOut } from '@/hooks/account/useUser';
import { countOf } from '@/lib/words';

/** Asks first, since signing in again takes a signal and an SMS, and warns of check-ins that have not synced. */
export const SignOutButton = () => {
  const [open, setOpen] = useState(false);
  const { waiting, unsaved } = useBacklog();
  const { mutateAsync } = useSignOut();
  return (
    <>
      <Button label="Sign out" icon="log-out-outline" variant="secondary" onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        title="Sign out?"
        message="Saved guest lists are removed from this phone. Signing in again needs a connection and a code by SMS."
        confirmLabel={waiting > 0 ? 'Sign out anyway' : 'Sign out'}
        destructive={waiting > 0}
        onConfirm={mutateAsync}
        onClose={() => setOpen(false)}
      >
        {waiting > unsaved && (
          <Notice tone="warn">
            {countOf(waiting - unsaved, 'check-in')} not synced yet. What is waiting stays on this phone, and syncs when
            you sign in here again.
          </Notice>
        )}
        {unsaved > 0 && (
          <Notice tone="bad">{countOf(unsaved, 'check-in')} could not be saved on this phone, and will be lost.</Notice>
        )}
      </ConfirmSheet>
    </>
  );
};
