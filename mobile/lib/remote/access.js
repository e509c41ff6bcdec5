import { queryClient } from './query-client';

const listeners = new Set();

/** Calls `listener([{eventId, role, dayIds}])` with all that the user may open, when first known and at each change. */
export function onAccess(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Erases those of `queries` that `access` no longer covers, from memory and so from the device. */
export function keepToAccess(access, queries) {
  const roles = new Map(access.map(({ eventId, role }) => [eventId, role]));
  const hostedDays = new Set(access.flatMap(({ role, dayIds }) => (role === 'scanner' ? [] : dayIds)));

  function isLost([kind, id, part]) {
    if (kind === 'day') return !hostedDays.has(id);
    if (kind !== 'event') return false;
    return !roles.has(id) || (roles.get(id) === 'scanner' && part === 'members');
  }
  for (const query of queries) if (isLost(query.queryKey)) queryClient.getQueryCache().remove(query);
  for (const listener of listeners) listener(access);
}
