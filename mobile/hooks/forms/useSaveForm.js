import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { phrase } from '@karibu/rules/phrase.js';
import { explain } from '@/lib/language/explain';
import { catchUp } from '@/lib/remote/changes';
import { DOUBLE_TAP_MS } from '@/lib/shell/double-tap';
import { useStoredValues } from './useStoredValues';

// These hold a code or an id, which would mean nothing in a sentence.
const CHOSEN_FIELDS = ['type', 'kind', 'role', 'dayIds', 'guestId', 'pledgeId', 'language', 'country', 'timeZone'];

const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));

const wordsOf = (error, t) => [explain(error, t), error.body?.holder?.name].filter(Boolean).join(': ');

function clashInWords([name, text]) {
  if (CHOSEN_FIELDS.includes(name)) return ['root', 'account.forms.clash.choice'];
  return [name, text ? phrase('account.forms.clash.text', { text }) : 'account.forms.clash.emptied'];
}

/**
 * A react-hook-form form with a `submit()` that checks `schema`, awaits `save(fields)` and then calls
 * `onSaved(result, fields)`. A refusal lands beside its field, or else in `<FormError>`, and what was typed stays.
 * - To add something, give `defaultValues`. `fields` is then all of them. If a try whose answer was lost turns out to
 *   have made the row, the form becomes that row's: `savedId` is set, and `fields` has it as `id`.
 * - To change something, give its `stored` values as they are now. Untouched fields follow those, and `fields` holds
 *   the edited ones alone. Where a teammate has changed one of those too, the first `submit()` only shows their text.
 *
 * `save` should call a `useSave` mutation, which makes a second try safe. `options` are `useForm`'s.
 */
export function useSaveForm({ schema, stored, save, onSaved, ...options }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: stored, ...options });
  const storedValues = useStoredValues(form, stored);
  // The form's own `isSubmitting` ends at any reset, and a save changes what is stored.
  const [busy, setBusy] = useState(false);
  const [savedId, setSavedId] = useState(null);

  const show = ([name, message]) => form.setError(name, { message }, { shouldFocus: true });

  /** Shows what the next save would replace. The button stays busy through a double tap, which would answer unread. */
  function ask(questions) {
    questions.forEach(show);
    return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
  }

  function refused(error, typed) {
    if (error.code === 'key_reused' && error.body.id) {
      setSavedId(error.body.id);
      return ask([['root', 'account.forms.firstTrySaved']]);
    }
    if (error.status === 404) setSavedId(null);
    return show([error.field in typed ? error.field : 'root', wordsOf(error, t)]);
  }

  async function attempt(values) {
    const clashes = stored ? storedValues.takeClashes() : [];
    if (clashes.length > 0) return ask(clashes.map(clashInWords));

    const typed = form.getValues();
    const fields = stored ? pick(values, storedValues.edited()) : { ...values, ...(savedId && { id: savedId }) };
    let result;
    try {
      result = await save(fields);
    } catch (error) {
      return refused(error, typed);
    }
    if (stored) storedValues.settle(typed);
    setSavedId(null);
    form.reset(typed, { keepFieldsRef: true });
    onSaved?.(result, fields);
  }

  async function submit() {
    if (busy) return;
    setBusy(true);
    // A teammate may have saved since the last poll.
    if (stored) await catchUp();
    await form
      .handleSubmit(attempt)()
      .finally(() => setBusy(false));
  }
  return { ...form, busy, savedId, submit };
}
