import { Notice } from '@/components/ui/Notice';
import { useGates } from '@/hooks/door-hosts/useGates';
import { useVenueWording } from '@/hooks/door-hosts/useVenueWording';
import { lastHeard, silentGates } from '@/lib/door-hosts/gates';

/** For a reminder to those who have not arrived: a silent gate may have let some of them in. */
export const SilentGatesWarning = ({ day }) => {
  const wording = useVenueWording();
  const silent = silentGates(useGates(day.id), wording.t);
  if (silent.length === 0) return null;
  return (
    <Notice tone="warn">
      {wording.t('doorHosts.gates.mayBeInside', { count: silent.length })}{' '}
      {silent.map((gate) => lastHeard(gate, wording)).join(' ')}
    </Notice>
  );
};
