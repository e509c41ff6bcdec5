import { dayName } from '@karibu/rules/spoken-time.js';
import { Notice } from '@/components/ui/Notice';
import { useGates } from '@/hooks/door-hosts/useGates';
import { useVenueWording } from '@/hooks/door-hosts/useVenueWording';
import { lastHeard, titledGates } from '@/lib/door-hosts/gates';
import { languageOf } from '@/lib/words';

// Any phone that holds the list can check guests in unheard, so this does not wait for one to count as silent.
const DayWarning = ({ day, userId, remedy }) => {
  const wording = useVenueWording();
  const { t } = wording;
  const gates = titledGates(useGates(day.id), t).filter(
    (gate) => gate.lastSeenAt && (!userId || gate.userId === userId),
  );
  if (gates.length === 0) return null;
  return (
    <Notice tone="warn">
      {t('doorHosts.gates.mayBeUnsent', { day: dayName(day, languageOf(t)), count: gates.length })} {remedy}{' '}
      {gates.map((gate) => lastHeard(gate, wording)).join(' ')}
    </Notice>
  );
};

/** For before `days` are taken from their gates, or from the gate of `userId`. `remedy` says how the check-ins can still arrive. */
export const UnsentCheckInsWarning = ({ days, ...whose }) =>
  days.map((day) => <DayWarning key={day.id} day={day} {...whose} />);
