import { router } from 'expo-router';

/** `eventPath(id, 'team')` → `/events/<id>/team`. */
export const eventPath = (eventId, ...rest) => ['/events', eventId, ...rest].join('/');

/** `dayPath(day, 'guests', guest.id)` → that screen of the day. `day` needs `id` and `eventId`. */
export const dayPath = (day, ...rest) => eventPath(day.eventId, 'days', day.id, ...rest);

/** Goes back, or to `fallback` where a reload or a link left no history. */
export const goBack = (fallback = '/') => (router.canGoBack() ? router.back() : router.replace(fallback));

/** Opens a screen with nothing to go back to. */
export function startAt(href) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}

/** The dashboard, on this day's tab. */
export const dashboardPath = (day) => `${eventPath(day.eventId)}?day=${day.id}`;

/** The Send form. `kind` is `invite` or `reminder`, and `when` is a planned send's. */
export function sendPath(day, kind, { template, audience, when } = {}) {
  const chosen = Object.entries({ kind, template, audience, when: when && JSON.stringify(when) });
  return dayPath(day, `send?${new URLSearchParams(chosen.filter(([, value]) => value))}`);
}

/** The Send form, changing a planned send. */
export const changeSendPath = (day, sendId) => dayPath(day, `send?change=${sendId}`);

/** The Send form, saying a send again, corrected, to those who got nothing of it. */
export const correctSendPath = (day, sendId) => dayPath(day, `send?correct=${sendId}`);

export const progressPath = (day, sendId) => dayPath(day, `progress?send=${sendId}`);
