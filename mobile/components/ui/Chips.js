import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';
import { Field } from './Field';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

/** A button unless `role` says otherwise. */
export const Chip = ({ label, icon, selected, disabled, onPress, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className={`min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5 active:opacity-60 ${selected ? 'border-brand bg-blush' : 'border-line bg-surface'} ${disabled ? 'opacity-40' : ''}`}
    {...props}
  >
    {(icon || selected) && <Icon name={icon ?? 'checkmark'} size={17} color={selected ? 'heading' : 'label'} />}
    <Text numberOfLines={1} className={`shrink text-sm font-semibold ${selected ? 'text-heading' : 'text-label'}`}>
      {label}
    </Text>
  </Pressable>
);

/** One of `options`, each `{value, label, icon?, disabled?}`. With `multiple`, any of them, and `value` is an array. */
export const ChoiceChips = ({ label, hint, error, options, value, onChange, multiple }) => {
  const isChosen = (option) => (multiple ? value.includes(option) : value === option);
  const toggled = (option) => (isChosen(option) ? value.filter((other) => other !== option) : [...value, option]);
  return (
    <Field label={label} hint={hint} error={error}>
      <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={option}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen(option)}
            selected={isChosen(option)}
            onPress={() => onChange(multiple ? toggled(option) : option)}
            {...chip}
          />
        ))}
      </View>
    </Field>
  );
};

/** Choice chips bound to the field `name` of a form's `control`. */
export const ChoiceField = ({ control, name, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  return <ChoiceChips value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />;
};
