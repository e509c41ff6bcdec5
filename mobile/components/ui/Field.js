import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { inWords } from '@karibu/rules/phrase.js';
import { Icon } from './Icon';
import { Notice } from './Notice';

/** A label over a control, with its error or else its hint beneath. */
export const Field = ({ label, hint, error, className = '', children }) => {
  const { t } = useTranslation();
  return (
    <View className={`gap-1.5 ${className}`}>
      {label && <Text className="text-sm font-semibold text-label">{label}</Text>}
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={18} color="bad" />
          <Text className="flex-1 text-sm text-bad">{inWords(error, t)}</Text>
        </View>
      ) : (
        Boolean(hint) && <Text className="text-xs text-label">{hint}</Text>
      )}
    </View>
  );
};

/** Why the last save failed, when no single field was the cause. */
export const FormError = ({ control }) => {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  return errors.root ? <Notice tone="bad">{inWords(errors.root.message, t)}</Notice> : null;
};
