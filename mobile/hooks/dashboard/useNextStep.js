import { useSends } from '@/hooks/messages/useSends';
import { nextStep } from '@/lib/days/next-step';

/** The next step of a day, given all that `nextStep` needs but the `sends` → `{step, isLoading}`. */
export function useNextStep(state, t) {
  // On the day no step depends on the sends, and every check-in would have them read again.
  const { data: sends = [], isLoading } = useSends(state.day.id, { enabled: state.daysLeft !== 0 });
  return { step: state.summary && nextStep({ ...state, sends }, t), isLoading };
}
