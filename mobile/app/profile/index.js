import { profileSchema } from '@karibu/rules/schemas.js';
import { BrandFrame } from '@/components/account/BrandFrame';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useUpdateUser } from '@/hooks/account/useUser';

const ProfileScreen = () => {
  const updateUser = useUpdateUser();
  const { control, busy, submit } = useSaveForm({
    schema: profileSchema,
    defaultValues: { displayName: '' },
    save: (values) => updateUser.mutateAsync(values),
  });
  return (
    <BrandFrame title="What is your name?" message="The people you plan with will see it. Guests will not.">
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Continue" busy={busy} onPress={submit} />
    </BrandFrame>
  );
};

export default ProfileScreen;
