import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '@/components/ui/Checkbox';
import { TextBox } from '@/components/ui/TextField';

/**
 * A guest's number, or null once "No phone" is ticked. An empty box is still refused, since it may be a slip.
 * `holder` is the guest who has the number that was last refused.
 */
export const PhoneField = ({ control, holder, onSubmit }) => {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'phone' });
  const setAside = useRef('');
  const hasNone = value === null;

  function tick(isTicked) {
    if (isTicked) setAside.current = value;
    onChange(isTicked ? null : setAside.current);
  }
  const shared = error && holder && t('guests.form.sharedPhone', { name: holder.name });

  return (
    <View className="-mb-1.5">
      {!hasNone && (
        <TextBox
          ref={ref}
          label={t('guests.form.phone')}
          hint={t('guests.form.phoneHint')}
          inputMode="tel"
          autoComplete="off"
          value={value}
          error={error?.message}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={onSubmit}
        />
      )}
      <Checkbox
        label={t('guests.form.noPhone')}
        detail={hasNone ? t('guests.form.noPhoneHint') : shared}
        checked={hasNone}
        onChange={tick}
      />
    </View>
  );
};
