import { formatMoney } from '../../rules/amount.js';
import { createRenderer, dayProblem } from '../../rules/templates.js';
import { cardLinkOf } from '../card-link.js';
import { Refusal } from '../refusal.js';

/** `(guest) → sms`, in this wording and for this scene. */
export function writerFor({ templateId, text, language }, scene, settings) {
  const render = createRenderer({ ...scene, templateId, text, language: language ?? scene.event.language });
  return (guest) =>
    render({
      name: guest.name,
      link: cardLinkOf(guest, settings),
      code: guest.doorCode,
      partySize: guest.partySize,
      outdated: guest.outdated,
      hasOtherParty: guest.lastInvitation !== undefined && guest.lastInvitation.partySize !== guest.partySize,
      balance: guest.owed && formatMoney(guest.owed, scene.event.currency),
    });
}

/** The scene as it will be at `instant`, if nothing changes before. */
export const sceneAt = (scene, instant) => ({
  ...scene,
  now: new Date(instant),
  isOver: new Date(instant) >= scene.present.overAt,
});

/** Refuses a wording that cannot be said in this scene. */
export function requireSayable(wording, scene) {
  const problem = dayProblem(wording, scene);
  if (problem) throw new Refusal(422, problem.code, problem.message, wording.text && { field: 'text' });
}

export function requireMaySend({ maySend }) {
  if (!maySend) throw new Refusal(403, 'sms_not_enabled', 'rules.delivery.blocked.sms_not_enabled');
}
