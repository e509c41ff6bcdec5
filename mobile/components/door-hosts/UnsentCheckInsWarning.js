import { Notice } from '@/components/ui/Notice';
import { useGates } from '@/hooks/door-hosts/useGates';
import { usePlace } from '@/hooks/door-hosts/usePlace';
import { lastHeard } from '@/lib/door-hosts/wording';

// A gate that was heard a moment ago may have lost its signal since, so this does not wait for it to count as silent.
const DayWarning = ({ day, userId, remedy }) => {
  const place = usePlace();
  const gates = useGates(day.id).filter((gate) => gate.lastSeenAt && (!userId || gate.userId === userId));
  if (gates.length === 0) return null;
  return (
    <Notice tone="warn">
      Check-ins for {day.label} may still be waiting on {gates.length === 1 ? 'a phone' : `${gates.length} phones`}.{' '}
      {remedy} {gates.map((gate) => lastHeard(gate, place)).join(' ')}
    </Notice>
  );
};

/** For before `days` are taken from their gates, or from the gate of `userId`. `remedy` says how the check-ins can still arrive. */
export const UnsentCheckInsWarning = ({ days, ...whose }) =>
  days.map((day) => <DayWarning key={day.id} day={day} {...whose} />);
