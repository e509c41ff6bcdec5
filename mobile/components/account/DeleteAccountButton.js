import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Pressable } from '@/components/ui/Pressable';
import { useDeleteAccount, useUser } from '@/hooks/account/useUser';
import { useBacklog } from '@/hooks/door/useDoor';
import { useEvents } from '@/hooks/events/useEvents';

export const DeleteAccountButton = () => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const user = useUser();
  const owned = useEvents().data?.filter(({ role }) => role === 'owner') ?? [];
  const { waiting } = useBacklog();
  const { mutateAsync } = useDeleteAccount(user);
  if (!user) return null;
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-11 justify-center self-center px-4 active:opacity-60"
      >
        <Text className="text-xs text-label underline">{t('account.delete.label')}</Text>
      </Pressable>
      <ConfirmSheet
        open={open}
        title={t('account.delete.title')}
        message={t('account.delete.message', { phone: formatPhone(user.phone) })}
        confirmLabel={t('account.delete.label')}
        destructive
        disabled={owned.length > 0}
        onConfirm={mutateAsync}
        onClose={() => setOpen(false)}
      >
        {owned.length > 0 && (
          <Notice tone="warn">{t('account.delete.owned', { titles: owned.map(({ title }) => title) })}</Notice>
        )}
        {waiting > 0 && <Notice tone="warn">{t('account.delete.waiting', { count: waiting })}</Notice>}
      </ConfirmSheet>
    </>
  );
};
