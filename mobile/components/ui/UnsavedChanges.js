import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBrowserHold } from '@/hooks/forms/useBrowserHold';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen is left `when` it holds something unsaved, as in `when={form.formState.isDirty}`. */
export const UnsavedChanges = ({ when }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useBrowserHold(when, leaving);
  return (
    <ConfirmSheet
      open={Boolean(leaving)}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keep')}
      destructive
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
};
