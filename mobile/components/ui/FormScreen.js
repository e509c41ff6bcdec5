import { View } from 'react-native';
import { Button } from './Button';
import { FormError } from './Field';
import { Screen } from './Screen';
import { UnsavedChanges } from './UnsavedChanges';

/** A screen that is one `useSaveForm` form. Its button stays in reach, with `extraAction` beside it. */
export const FormScreen = ({ form, saveLabel, onSave = form.submit, extraAction, unsaved, children, ...screen }) => (
  <Screen
    {...screen}
    footer={
      <>
        <FormError control={form.control} />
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
