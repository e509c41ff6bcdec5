import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { COLORS } from '@/constants/colors';
import { Field } from './Field';

/** A labelled text box. Other props are `TextInput`'s. */
export const TextBox = ({ label, hint, error, className, inputClassName = '', ...props }) => (
  <Field label={label} hint={hint} error={error} className={className}>
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={COLORS.muted}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={`rounded-xl border bg-surface px-3 py-2.5 text-[16px] text-ink web:outline-ink ${props.multiline ? 'min-h-24' : 'min-h-12'} ${error ? 'border-bad' : 'border-line'} ${inputClassName}`}
      {...props}
    />
  </Field>
);

/** A text box bound to the field `name` of a form's `control`. */
export const TextField = ({ control, name, onChangeText, ...props }) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const change = (text) => {
    onChange(text);
    onChangeText?.(text);
  };
  return (
    <TextBox
      ref={ref}
      value={String(value ?? '')}
      onChangeText={change}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
};
