import { useTranslation } from 'react-i18next';
import { formatPhone } from '@karibu/rules/phone.js';
import { profileSchema } from '@karibu/rules/schemas.js';
import { Button } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { FormError } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { UnsavedChanges } from '@/components/ui/UnsavedChanges';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useUpdateUser } from '@/hooks/account/useUser';

export const NameCard = ({ user }) => {
  const { t } = useTranslation();
  const { control, busy, submit, formState } = useSaveForm({
    schema: profileSchema,
    stored: { displayName: user.displayName },
    save: useUpdateUser().mutateAsync,
    onSaved: () => toast(t('account.name.saved')),
  });
  return (
    <Card icon="person" title={t('account.name.you')}>
      <Fact label={t('account.phone.number')} value={formatPhone(user.phone)} />
      <TextField
        control={control}
        name="displayName"
        label={t('account.name.label')}
        hint={t('account.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      {formState.isDirty && <Button label={t('account.name.save')} small busy={busy} onPress={submit} />}
      <UnsavedChanges when={formState.isDirty} />
    </Card>
  );
};
