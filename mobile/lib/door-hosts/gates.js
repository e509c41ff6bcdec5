// What hosts are told about the gates. `wording` is that of `useWording`.
import { doorTime } from '@/lib/scanner/wording';

/**
 * The gates, each with the `title` to show it by. A person's phones are numbered, and one whose list has lapsed is
 * left out when they have another, since it is usually the same phone signed in again.
 */
export function titledGates(gates, t) {
  const phonesOf = (list, { userId }) => list.filter((other) => other.userId === userId);
  const hasLapsed = ({ state }) => state === 'lapsed';
  const shown = gates.filter((gate) => !hasLapsed(gate) || phonesOf(gates, gate).every(hasLapsed));
  return shown.map((gate) => {
    const [name, phones] = [gate.name ?? t('doorHosts.gates.noName'), phonesOf(shown, gate)];
    const title = phones.length > 1 ? t('doorHosts.gates.phone', { name, number: phones.indexOf(gate) + 1 }) : name;
    return { ...gate, title };
  });
}

export const silentGates = (gates, t) => titledGates(gates, t).filter(({ state }) => state === 'silent');

export const lastHeard = ({ title, lastSeenAt }, wording) =>
  wording.t('doorHosts.gates.wasLastHeard', { name: title, time: doorTime(lastSeenAt, wording) });
