import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { profileSchema } from '@karibu/rules/schemas.js';
import { BrandFrame } from '@/components/account/BrandFrame';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useSignOut, useUpdateUser, useUser } from '@/hooks/account/useUser';

const ProfileScreen = () => {
  const { t } = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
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
      {user && (
        <Text className="text-center text-sm text-label">
          {t('account.name.signedInAs', { phone: formatPhone(user.phone) })}
        </Text>
      )}
      <Button
        label={t('common.back')}
        icon="arrow-back"
        variant="quiet"
        small
        busy={signOut.isPending}
        onPress={signOut.mutate}
      />
    </BrandFrame>
  );
};

export default ProfileScreen;
