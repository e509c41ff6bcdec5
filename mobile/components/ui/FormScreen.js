import { Button } from './Button';
import { FormError } from './Field';
import { Screen } from './Screen';
import { UnsavedChanges } from './UnsavedChanges';

/** A screen that is one `useSaveForm` form. Its button stays in reach, with `extraAction` beneath it. */
export const FormScreen = ({ form, saveLabel, onSave = form.submit, extraAction, unsaved, children, ...screen }) => (
  <Screen
    {...screen}
    footer={
      <>
        <FormError control={form.control} />
        <Button label={saveLabel} busy={form.busy} onPress={onSave} />
        {extraAction}
      </>
    }
  >
    {children}
    <UnsavedChanges when={form.formState.isDirty || Boolean(unsaved)} />
  </Screen>
);
