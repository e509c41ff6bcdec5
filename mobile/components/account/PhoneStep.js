import { z } from 'zod';
import { phone } from '@karibu/rules/fields.js';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Picker } from '@/components/ui/Picker';
import { TextField } from '@/components/ui/TextField';
import { usePractice } from '@/hooks/remote/usePractice';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useRequestCode } from '@/hooks/account/useUser';
import { COUNTRY_OPTIONS } from '@/lib/events/countries';
import { useSession } from '@/lib/account/session';
import { BrandFrame } from './BrandFrame';

/** Asks for a number and has a code sent to it. `typed` is what the form starts with. */
export const PhoneStep = ({ country, onCountry, typed, onSent }) => {
  const expired = useSession((session) => session.expired);
  const requestCode = useRequestCode();
  const { control, getValues, busy, submit } = useSaveForm({
    schema: z.object({ phone: phone({ country, practice: usePractice() }) }),
    defaultValues: { phone: typed },
    save: (values) => requestCode.mutateAsync(values.phone).then(() => values.phone),
    onSaved: (sentTo) => onSent({ sentTo, typed: getValues('phone') }),
  });
  return (
    <BrandFrame title="Sign in" message="We will text you a 6-digit code.">
      {expired && <Notice tone="warn">You were signed out. Sign in again to carry on.</Notice>}
      <Picker
        label="Country code"
        options={COUNTRY_OPTIONS}
        value={country}
        onChange={onCountry}
        describe={({ label, detail }) => `${label} (${detail})`}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone number"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Send code" busy={busy} onPress={submit} />
    </BrandFrame>
  );
};
