import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { TextBox, TextField } from '@/components/ui/TextField';
import { PhoneField } from './PhoneField';

const STEP_BUTTON = 'border border-line bg-surface';

const PartySizeField = ({ control }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'partySize' });
  const size = Number(field.value) || 0;
  const step = (by) => field.onChange(String(Math.min(LIMITS.partySize, Math.max(1, Math.round(size) + by))));
  return (
    <Field label={t('guests.form.partySize')} hint={t('guests.form.partySizeHint')} error={fieldState.error?.message}>
      <View className="flex-row items-center gap-2.5">
        <IconButton
          icon="remove"
          label={t('guests.form.fewer')}
          className={STEP_BUTTON}
          disabled={size <= 1}
          onPress={() => step(-1)}
        />
        <TextBox
          aria-label={t('guests.form.partySize')}
          className="w-20"
          inputClassName="text-center"
          inputMode="numeric"
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
        />
        <IconButton
          icon="add"
          label={t('guests.form.more')}
          className={STEP_BUTTON}
          disabled={size >= LIMITS.partySize}
          onPress={() => step(1)}
        />
      </View>
    </Field>
  );
};

/** `holder` is the guest who has the number that was last refused. */
export const GuestFields = ({ form: { control, setFocus }, holder, autoFocus, onSubmit }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('guests.form.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <PhoneField control={control} holder={holder} onSubmit={onSubmit} />
      <PartySizeField control={control} />
      <TextField
        control={control}
        name="notes"
        label={t('guests.form.notes')}
        hint={t('guests.form.notesHint')}
        multiline
      />
    </>
  );
};
