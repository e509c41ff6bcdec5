import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A react-hook-form form with a `submit()` that checks `schema`, awaits `save(values)` and then calls
 * `onSaved(result)`. A refusal lands beside its field, or else in `<FormError>`, and what was typed stays.
 * `options` are `useForm`'s.
 */
export function useSaveForm({ schema, save, onSaved, ...options }) {
  const form = useForm({ resolver: zodResolver(schema), ...options });

  const attempt = form.handleSubmit(async (values) => {
    const typed = form.getValues();
    let result;
    try {
      result = await save(values);
    } catch ({ field, message }) {
      return form.setError(field in typed ? field : 'root', { message }, { shouldFocus: true });
    }
    form.reset(typed);
    onSaved?.(result);
  });

  const busy = form.formState.isSubmitting;
  return { ...form, busy, submit: () => !busy && attempt() };
}
