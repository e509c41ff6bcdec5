import { Text, View } from 'react-native';
import { Button } from './Button';
import { FormError } from './Field';
import { Screen } from './Screen';
import { UnsavedChanges } from './UnsavedChanges';

const hasFieldErrors = ({ formState }) => Object.keys(formState.errors).some((name) => name !== 'root');

/** A screen that is one `useSaveForm` form. Its button stays in reach, with `extraAction` beside it. */
export const FormScreen = ({ form, saveLabel, onSave = form.submit, extraAction, unsaved, children, ...screen }) => (
  <Screen
    {...screen}
    footer={
      <>
        <FormError control={form.control} />
        {/* The field at fault may be scrolled out of sight. */}
        {hasFieldErrors(form) && <Text className="text-center text-sm text-bad">Not saved. Check what is marked.</Text>}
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
