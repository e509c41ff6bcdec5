import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { phone } from '@karibu/rules/fields.js';
import { CountryPicker } from '@/components/events/CountryPicker';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { usePractice } from '@/hooks/remote/usePractice';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useRequestCode } from '@/hooks/account/useUser';
import { useSession } from '@/lib/account/session';
import { BrandFrame } from './BrandFrame';

/** Asks for a number and has a code sent to it. `typed` is what the form starts with. */
export const PhoneStep = ({ country, onCountry, typed, onSent }) => {
  const { t } = useTranslation();
  const expired = useSession((session) => session.expired);
  const requestCode = useRequestCode();
  const { control, getValues, busy, submit } = useSaveForm({
    schema: z.object({ phone: phone({ country, practice: usePractice() }) }),
    defaultValues: { phone: typed },
    save: (values) => requestCode.mutateAsync(values.phone),
    onSaved: (request) => onSent({ request, typed: getValues('phone') }),
  });
  return (
    <BrandFrame title={t('account.phone.title')} message={t('account.phone.message')}>
      {expired && <Notice tone="warn">{t('account.phone.signedOut')}</Notice>}
      <CountryPicker
        label={t('account.phone.country')}
        value={country}
        onChange={onCountry}
        describe={({ label, detail }) => `${label} (${detail})`}
      />
      <TextField
        control={control}
        name="phone"
        label={t('account.phone.number')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label={t('account.phone.send')} busy={busy} onPress={submit} />
    </BrandFrame>
  );
};
