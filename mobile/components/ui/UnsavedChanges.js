import { useNavigation, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useBrowserHold } from '@/hooks/forms/useBrowserHold';
import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen is left `when` it holds something unsaved, as in `when={form.formState.isDirty}`. */
export const UnsavedChanges = ({ when }) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useBrowserHold(when, leaving);
  return (
    <ConfirmSheet
      open={Boolean(leaving)}
      title="Discard your changes?"
      message="What you typed here is not saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
};
