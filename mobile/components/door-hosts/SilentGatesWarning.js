import { Notice } from '@/components/ui/Notice';
import { useGates } from '@/hooks/door-hosts/useGates';
import { usePlace } from '@/hooks/door-hosts/usePlace';
import { lastHeard } from '@/lib/door-hosts/wording';

/** For a reminder to those who have not arrived: a silent gate may have let some of them in. */
export const SilentGatesWarning = ({ day }) => {
  const place = usePlace();
  const silent = useGates(day.id).filter(({ isSilent }) => isSilent);
  if (silent.length === 0) return null;
  return (
    <Notice tone="warn">
      {silent.length === 1 ? 'A gate is silent' : `${silent.length} gates are silent`}, so some of these guests may be
      inside already. {silent.map((gate) => lastHeard(gate, place)).join(' ')}
    </Notice>
  );
};
