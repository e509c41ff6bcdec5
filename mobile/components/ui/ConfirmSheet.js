import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { explain } from '@/lib/language/explain';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

const Answers = ({ confirmLabel, cancelLabel, destructive, disabled, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const [{ busy, error }, setAttempt] = useState({});
  const confirm = async () => {
    setAttempt({ busy: true });
    try {
      await onConfirm();
      onClose();
    } catch (failure) {
      setAttempt({ error: explain(failure, t) });
    }
  };
  return (
    <View className="gap-2.5">
      {error && <Notice tone="bad">{error}</Notice>}
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        busy={busy}
        disabled={disabled}
        onPress={confirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" disabled={busy} onPress={onClose} />
    </View>
  );
};

/** A question. It awaits `onConfirm()` and closes; if that throws, it stays and shows why. */
export const ConfirmSheet = ({ open, title, subtitle, message, children, ...answers }) => (
  <Sheet open={open} title={title} subtitle={subtitle} onClose={answers.onClose}>
    {message && <Text className="text-base text-label">{message}</Text>}
    {children}
    <Answers {...answers} />
  </Sheet>
);

/** A button that asks first. The other props are `ConfirmSheet`'s. */
export const ConfirmButton = ({ label, icon, small, disabled, className, variant, ...question }) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        {...{ label, icon, small, disabled, className }}
        variant={variant ?? (question.destructive ? 'danger' : 'secondary')}
        onPress={() => setOpen(true)}
      />
      <ConfirmSheet confirmLabel={label} {...question} open={open} onClose={() => setOpen(false)} />
    </>
  );
};
