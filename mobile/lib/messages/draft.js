// A draft is what the Send form holds: `{kind, templateId, text, language, audience, guestIds, when}`.
import { FILTERS } from '@karibu/rules/audiences.js';
import { TEMPLATE_IDS } from '@karibu/rules/templates.js';
import { firstPlannedTime, readWhen } from './when';

const THANKS = {
  en: 'Dear {name}, thank you for celebrating with us. {hosts}',
  sw: 'Mpendwa {name}, asante kwa kusherehekea nasi. {hosts}',
};

/** The draft that the form's address asks for. See `sendPath`. */
export function draftAt({ template, audience, when }, { kind, selection, event, day, now }) {
  const filters = Object.keys(FILTERS[kind]);
  const templateId = template === 'thanks' ? 'custom' : template;
  const planned = when === '"later"' ? firstPlannedTime(event, day, now) : readWhen(when);
  return {
    kind,
    templateId: TEMPLATE_IDS[kind].includes(templateId) ? templateId : kind,
    text: template === 'thanks' ? THANKS[event.language] : '',
    language: event.language,
    audience: [...filters, 'selected'].includes(audience) ? audience : filters[0],
    guestIds: audience === 'selected' ? selection : null,
    when: kind === 'reminder' ? planned : null,
  };
}

/** The draft of a planned send. */
export const draftOf = (send) => ({ ...send, text: send.text ?? '', audience: send.filter ?? 'selected' });

/** A draft as the server takes it. */
export const orderOf = ({ kind, templateId, text, language, audience, guestIds, when }) => ({
  kind,
  templateId,
  language,
  ...(templateId === 'custom' && { text }),
  ...(audience === 'selected' ? { guestIds } : { filter: audience }),
  ...(when && { when }),
});

/** What turns one order into another, and no more, so that a teammate's change to the rest stands. */
export const changesBetween = (before, after) =>
  Object.fromEntries(
    Object.keys({ ...before, ...after })
      .filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]))
      .map((field) => [field, after[field] ?? null]),
  );
