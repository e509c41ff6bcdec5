import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { formatPhone } from '@karibu/rules/phone.js';
import { phrase } from '@karibu/rules/phrase.js';
import { signInCode } from '@karibu/rules/schemas.js';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { usePractice } from '@/hooks/remote/usePractice';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useRequestCode, useVerifyCode } from '@/hooks/account/useUser';
import { explain } from '@/lib/language/explain';
import { BrandFrame } from './BrandFrame';

const schema = z.object({ code: signInCode });

function blameCodeField(error) {
  if (error.code !== 'wrong_code') throw error;
  throw Object.assign(error, { field: 'code', message: phrase('account.code.wrong', { count: error.body.triesLeft }) });
}

/** Takes the code of `firstRequest`, as `useRequestCode` gave it, or of a later one. */
export const CodeStep = ({ firstRequest, onChangeNumber }) => {
  const [{ phone, requestId, isInDoubt }, setRequest] = useState(firstRequest);
  const { t } = useTranslation();
  const practice = usePractice();
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const { control, reset, setError, busy, submit } = useSaveForm({
    schema,
    defaultValues: { code: '' },
    save: ({ code }) => verify.mutateAsync({ phone, code, requestId }).catch(blameCodeField),
  });
  const sendNewCode = () =>
    resend.mutate(phone, {
      onSuccess: (request) => {
        setRequest(request);
        reset();
      },
      onError: (error) => {
        // If only the answer was lost, a new code has replaced ours. With no request named, the newest is tried.
        if (!error.refused) setRequest({ phone });
        setError('root', { message: explain(error, t) });
      },
    });

  return (
    <BrandFrame title={t('account.code.title')} message={t('account.code.message', { phone: formatPhone(phone) })}>
      {practice && (
        <Notice tone="info" icon="flask-outline">
          {t('account.code.practice')}
        </Notice>
      )}
      {isInDoubt && <Notice tone="warn">{t('account.code.inDoubt')}</Notice>}
      <TextField
        control={control}
        name="code"
        label={t('account.code.label')}
        hint={resend.isSuccess && !isInDoubt && t('account.code.resent')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputClassName="text-center font-semibold tracking-[8px]"
        onChangeText={(text) => signInCode.safeParse(text).success && submit()}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label={t('account.code.signIn')} busy={busy} onPress={submit} />
      <View className="flex-row flex-wrap justify-between">
        <Button label={t('account.code.changeNumber')} variant="quiet" small onPress={onChangeNumber} />
        <Button label={t('account.code.resend')} variant="quiet" small busy={resend.isPending} onPress={sendNewCode} />
      </View>
    </BrandFrame>
  );
};
