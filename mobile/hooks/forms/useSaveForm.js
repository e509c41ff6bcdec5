import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { explain } from '@/lib/language/explain';

/**
 * A react-hook-form form with a `submit()` that checks `schema`, awaits `save(values, changes)` and then calls
 * `onSaved(result)`. A refusal lands beside its field, or else in `<FormError>`, and what was typed stays.
 * `changes` holds the edited values alone, so that a save does not undo a teammate's. `options` are `useForm`'s.
 */
export function useSaveForm({ schema, save, onSaved, ...options }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), ...options });

  const { isSubmitting: busy, dirtyFields } = form.formState;

  const attempt = form.handleSubmit(async (values) => {
    const typed = form.getValues();
    const changes = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
    let result;
    try {
      result = await save(values, changes);
    } catch (error) {
      return form.setError(
        error.field in typed ? error.field : 'root',
        { message: explain(error, t) },
        { shouldFocus: true },
      );
    }
    form.reset(typed, { keepFieldsRef: true });
    onSaved?.(result);
  });

  return { ...form, busy, submit: () => !busy && attempt() };
}
