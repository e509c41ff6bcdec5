import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from './Button';
import { FormError } from './Field';
import { Screen } from './Screen';
import { UnsavedChanges } from './UnsavedChanges';

const hasFieldErrors = ({ formState }) => Object.keys(formState.errors).some((name) => name !== 'root');

/** Stands by the button, since the field at fault may be scrolled out of sight. */
const NotSaved = () => {
  const { t } = useTranslation();
  return <Text className="text-center text-sm text-bad">{t('common.notSaved')}</Text>;
};

/** A screen that is one `useSaveForm` form. Its button stays in reach, with `extraAction` beside it. */
export const FormScreen = ({ form, saveLabel, onSave = form.submit, extraAction, unsaved, children, ...screen }) => (
  <Screen
    {...screen}
    footer={
      <>
        <FormError control={form.control} />
        {hasFieldErrors(form) && <NotSaved />}
        <View className="flex-row gap-2.5">
          {extraAction}
          <Button label={saveLabel} className="flex-1" busy={form.busy} onPress={onSave} />
        </View>
      </>
    }
  >
    {children}
    <UnsavedChanges when={form.formState.isDirty || Boolean(unsaved)} />
  </Screen>
);
