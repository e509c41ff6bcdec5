import { useTranslation } from 'react-i18next';
import { profileSchema } from '@karibu/rules/schemas.js';
import { BrandFrame } from '@/components/account/BrandFrame';
import { translated } from '@/components/language/translated';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useUpdateUser } from '@/hooks/account/useUser';

const ProfileScreen = () => {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const { control, busy, submit } = useSaveForm({
    schema: profileSchema,
    defaultValues: { displayName: '' },
    save: (values) => updateUser.mutateAsync(values),
  });
  return (
    <BrandFrame title={t('account.name.title')} message={t('account.name.message')}>
      <TextField
        control={control}
        name="displayName"
        label={t('account.name.label')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label={t('account.name.continue')} busy={busy} onPress={submit} />
    </BrandFrame>
  );
};

export default translated(ProfileScreen);
