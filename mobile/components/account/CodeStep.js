import { View } from 'react-native';
import { z } from 'zod';
import { formatPhone } from '@karibu/rules/phone.js';
import { signInCode } from '@karibu/rules/schemas.js';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { usePractice } from '@/hooks/remote/usePractice';
import { useSaveForm } from '@/hooks/forms/useSaveForm';
import { useRequestCode, useVerifyCode } from '@/hooks/account/useUser';
import { countOf } from '@/lib/words';
import { BrandFrame } from './BrandFrame';

const schema = z.object({ code: signInCode });

function explainWrongCode(error) {
  if (error.code !== 'wrong_code') throw error;
  const { triesLeft } = error.body;
  const next = triesLeft ? `${countOf(triesLeft, 'try', 'tries')} left.` : 'No tries left. Send a new code.';
  throw Object.assign(error, { field: 'code', message: `That code is wrong. ${next}` });
}

export const CodeStep = ({ phone, onChangeNumber }) => {
  const practice = usePractice();
  const verify = useVerifyCode();
  const resend = useRequestCode();
  const { control, reset, setError, busy, submit } = useSaveForm({
    schema,
    defaultValues: { code: '' },
    save: ({ code }) => verify.mutateAsync({ phone, code }).catch(explainWrongCode),
  });
  const sendNewCode = () =>
    resend.mutate(phone, { onSuccess: () => reset(), onError: ({ message }) => setError('root', { message }) });

  return (
    <BrandFrame title="Enter your code" message={`It is for ${formatPhone(phone)}, and works for 10 minutes.`}>
      {practice && (
        <Notice tone="info" icon="flask-outline">
          Practice mode: no SMS is sent. Use 123456 on the server’s own computer, or else the code on its console.
        </Notice>
      )}
      <TextField
        control={control}
        name="code"
        label="6-digit code"
        hint={resend.isSuccess && 'A new code is on its way.'}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputClassName="text-center font-semibold tracking-[8px]"
        onChangeText={(text) => signInCode.safeParse(text).success && submit()}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label="Sign in" busy={busy} onPress={submit} />
      <View className="flex-row flex-wrap justify-between">
        <Button label="Change number" variant="quiet" small onPress={onChangeNumber} />
        <Button label="Send a new code" variant="quiet" small busy={resend.isPending} onPress={sendNewCode} />
      </View>
    </BrandFrame>
  );
};
