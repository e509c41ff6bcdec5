import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { TextBox, TextField } from '@/components/ui/TextField';

const STEP_BUTTON = 'border border-line bg-surface';

const PartySizeField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'partySize' });
  const size = Number(field.value) || 0;
  const step = (by) => field.onChange(String(Math.min(LIMITS.partySize, Math.max(1, Math.round(size) + by))));
  return (
    <Field label="Party size" hint="How many people this card lets in." error={fieldState.error?.message}>
      <View className="flex-row items-center gap-2.5">
        <IconButton
          icon="remove"
          label="One fewer"
          className={STEP_BUTTON}
          disabled={size <= 1}
          onPress={() => step(-1)}
        />
        <TextBox
          aria-label="Party size"
          className="w-20"
          inputClassName="text-center"
          inputMode="numeric"
          selectTextOnFocus
          value={field.value}
          onChangeText={field.onChange}
        />
        <IconButton
          icon="add"
          label="One more"
          className={STEP_BUTTON}
          disabled={size >= LIMITS.partySize}
          onPress={() => step(1)}
        />
      </View>
    </Field>
  );
};

export const GuestFields = ({ form: { control, setFocus }, autoFocus, onSubmit }) => (
  <>
    <TextField
      control={control}
      name="name"
      label="Name"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={autoFocus}
      enterKeyHint="next"
      onSubmitEditing={() => setFocus('phone')}
    />
    <TextField
      control={control}
      name="phone"
      label="Phone number"
      hint="For a number from abroad, start with + and its country code."
      inputMode="tel"
      autoComplete="off"
      onSubmitEditing={onSubmit}
    />
    <PartySizeField control={control} />
    <TextField control={control} name="notes" label="Notes" hint="Only owners and editors see these." multiline />
  </>
);
