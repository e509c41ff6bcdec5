// A draft is what the Send form holds: `{kind, templateId, text, language, audience, guestIds, when, replaces}`.
import { audiencesOf } from '@karibu/rules/audiences.js';
import { isDayOver } from '@karibu/rules/day-hours.js';
import { nextMorning, THANKS, whenSchema } from '@karibu/rules/planned.js';
import { TEMPLATE_IDS } from '@karibu/rules/templates.js';
import { TRANSLATORS } from '@/lib/language/translators';

const HALF_A_DAY_MS = 12 * 3_600_000;
const [MORNING, NOON] = ['08:00', '12:00'];

/** Whom each of a reminder's texts is for, until the host says otherwise. */
const USUAL_AUDIENCES = {
  reminder: 'all',
  ask: 'no_answer',
  update: 'outdated',
  thanks: THANKS.filter,
  custom: 'expected',
};

function readWhen(json) {
  try {
    return whenSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

function usualTemplate({ kind, audience }, { event, day, now }) {
  if (kind === 'invite') return kind;
  if (audience === 'owing') return 'custom';
  return isDayOver(day, event.timeZone, now) ? 'thanks' : kind;
}

/** What the form's address asks for (see `sendPath`). `completed` fills in the rest. */
export function draftAt({ kind: asked, template, audience, when }, { selection, ...scene }) {
  const kind = asked === 'reminder' ? asked : 'invite';
  return {
    kind,
    templateId: TEMPLATE_IDS[kind].includes(template) ? template : usualTemplate({ kind, audience }, scene),
    language: scene.event.language,
    audience: [...audiencesOf(kind), 'selected'].includes(audience) ? audience : undefined,
    guestIds: audience === 'selected' ? selection : null,
    when: kind === 'reminder' ? readWhen(when) : null,
  };
}

/** The draft of a stored send. */
export const draftOf = ({ kind, templateId, text, language, filter, guestIds, when, replaces }) => ({
  ...{ kind, templateId, language, guestIds, when, replaces },
  text: text ?? '',
  audience: guestIds ? 'selected' : filter,
  narrowedBy: guestIds && filter,
});

/** The draft that says `send` again, to be corrected first, to those who got nothing of it. */
export const correctionOf = (send) =>
  draftOf({ ...send, filter: 'left_out', guestIds: null, when: null, replaces: send.id });

/** A draft with the audience and the words that suit it, where the host has chosen none. */
export function completed(draft) {
  const audience = draft.audience ?? (draft.kind === 'invite' ? 'not_sent' : USUAL_AUDIENCES[draft.templateId]);
  const asksForBalance = audience === 'owing' && draft.templateId === 'custom';
  return {
    ...draft,
    audience,
    text: draft.text ?? (asksForBalance ? TRANSLATORS[draft.language].t('send.owingText') : ''),
  };
}

/** The change that gives a completed draft another text. Own words in place of one with a purpose keep its audience. */
export const withTemplate = (draft, templateId) =>
  templateId === 'custom' && draft.templateId !== 'reminder'
    ? { templateId, audience: draft.audience }
    : { templateId };

/** A completed draft as the server takes it. */
export const orderOf = ({ kind, templateId, text, language, audience, guestIds, narrowedBy, when, replaces }) => ({
  kind,
  templateId,
  language,
  ...((templateId === 'custom' || (templateId === 'thanks' && text.trim())) && { text }),
  ...(audience === 'selected' ? { guestIds, ...(narrowedBy && { filter: narrowedBy }) } : { filter: audience }),
  ...(when && { when }),
  ...(replaces && { replaces }),
});

/** What turns one order into another, and no more, so that a teammate's change to the rest stands. */
export const changesBetween = (before, after) =>
  Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]))
      .map((field) => [field, after[field] ?? null]),
  );

/** The `when` of the morning that ends the night of `instant`. It follows the day if `when` did. */
export function morningAfter(when, instant, timeZone) {
  const days = when?.time > NOON ? 1 : 0;
  if (when?.daysBefore >= days) return { daysBefore: when.daysBefore - days, time: MORNING };
  const later = when?.daysAfter && whenSchema.safeParse({ daysAfter: when.daysAfter + days, time: MORNING }).data;
  return later || nextMorning(new Date(instant) - HALF_A_DAY_MS, timeZone);
}
