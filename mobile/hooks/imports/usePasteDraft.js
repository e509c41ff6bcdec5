import { useState } from 'react';
import { withRoles } from '@/lib/imports/paste-columns';
import { withRow } from '@/lib/imports/paste-preview';

const NO_ANSWERS = { roles: new Map(), sizes: new Map() };
const EMPTY = { text: '', answers: NO_ANSWERS, corrections: new Map() };

const withAnswer = (answers, kind, key, value) => ({ ...answers, [kind]: new Map(answers[kind]).set(key, value) });

/**
 * What the host has pasted and said of it: the `text`, the `answers` that its reading needs, and the `corrections`
 * that `sortPaste` takes. What is said of a row goes by the row's text, so it outlives an edit elsewhere.
 */
export function usePasteDraft() {
  const [draft, setDraft] = useState(EMPTY);
  const change = (changesTo) => setDraft((last) => ({ ...last, ...changesTo(last) }));
  const answer = (kind, key, value) => change(({ answers }) => ({ answers: withAnswer(answers, kind, key, value) }));

  return {
    ...draft,
    setText: (text) => change(() => (text === '' ? EMPTY : { text })),
    chooseRoles: (table, given) => answer('roles', table.shape, withRoles(table, given)),
    answerSize: (question, size) => answer('sizes', question.key, size),
    forgetAnswers: () => change(() => ({ answers: NO_ANSWERS })),
    acceptNoPhone: (rows) =>
      change(({ corrections }) => ({
        corrections: new Map([...corrections, ...rows.map(({ text }) => [text, { noPhone: true }])]),
      })),
    correctRow: (row, { rewritten, size, ...correction }) =>
      change(({ text, answers, corrections }) => ({
        text: rewritten === row.text ? text : withRow(text, row, rewritten),
        answers: withAnswer(answers, 'sizes', rewritten, size ?? answers.sizes.get(row.text)),
        corrections: new Map(corrections).set(rewritten, { ...corrections.get(row.text), ...correction }),
      })),
  };
}
