import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { explain } from '@/lib/language/explain';

const KEEP_THE_REST = { keepFieldsRef: true, keepErrors: true, keepIsSubmitted: true, keepSubmitCount: true };

const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

const editedIn = (typed, untouched) =>
  Object.keys(typed).filter((name) => JSON.stringify(typed[name]) !== JSON.stringify(untouched[name]));

const wordsOf = (error, t) => [explain(error, t), error.body?.holder?.name].filter(Boolean).join(': ');

/**
 * A react-hook-form form with a `submit()` that checks `schema`, awaits `save(fields)` and then calls
 * `onSaved(result, fields)`. A refusal lands beside its field, or else in `<FormError>`, and what was typed stays.
 * - To add something, give `defaultValues`. `fields` is then all of them.
 * - To change something, give its `stored` values as they are now. Untouched fields follow those, and `fields` holds
 *   the edited ones alone, so that a save never undoes a teammate's.
 *
 * `save` should call a `useSave` mutation, which makes a second try safe. `options` are `useForm`'s.
 */
export function useSaveForm({ schema, stored, save, onSaved, ...options }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: stored, ...options });
  const { getValues, handleSubmit, reset, setValue } = form;
  // The form's own `isSubmitting` ends at any reset, and a save changes what is stored.
  const [busy, setBusy] = useState(false);
  const untouched = useRef(stored);

  const storedText = JSON.stringify(stored);
  useEffect(() => {
    if (storedText === JSON.stringify(untouched.current)) return;
    const typed = getValues();
    const edits = pick(typed, editedIn(typed, untouched.current));
    untouched.current = JSON.parse(storedText);
    reset(untouched.current, KEEP_THE_REST);
    for (const [name, value] of Object.entries(edits)) setValue(name, value, { shouldDirty: true });
  }, [storedText, getValues, reset, setValue]);

  async function attempt(values) {
    const typed = getValues();
    const fields = stored ? pick(values, editedIn(typed, untouched.current)) : values;
    let result;
    try {
      result = await save(fields);
    } catch (error) {
      const at = error.field in typed ? error.field : 'root';
      return form.setError(at, { message: wordsOf(error, t) }, { shouldFocus: true });
    }
    if (stored) untouched.current = typed;
    reset(typed, { keepFieldsRef: true });
    onSaved?.(result, fields);
  }

  async function submit() {
    if (busy) return;
    setBusy(true);
    await handleSubmit(attempt)().finally(() => setBusy(false));
  }
  return { ...form, busy, submit };
}
