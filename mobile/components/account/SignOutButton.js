import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useBacklog } from '@/hooks/door/useDoor';
import { useSignOut } from '@/hooks/account/useUser';

/** Asks first, since signing in again takes a signal and an SMS, and warns of check-ins that have not synced. */
export const SignOutButton = () => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { waiting, unsaved } = useBacklog();
  const { mutateAsync } = useSignOut();
  return (
    <>
      <Button
        label={t('account.signOut.label')}
        icon="log-out-outline"
        variant="secondary"
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet
        open={open}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t(waiting > 0 ? 'account.signOut.anyway' : 'account.signOut.label')}
        destructive={waiting > 0}
        onConfirm={mutateAsync}
        onClose={() => setOpen(false)}
      >
        {waiting > unsaved && <Notice tone="warn">{t('account.signOut.waiting', { count: waiting - unsaved })}</Notice>}
        {unsaved > 0 && <Notice tone="bad">{t('account.signOut.unsaved', { count: unsaved })}</Notice>}
      </ConfirmSheet>
    </>
  );
};
