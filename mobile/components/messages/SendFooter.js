import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePlanSend } from '@/hooks/messages/useSends';
import { useOnline } from '@/hooks/remote/useOnline';
import { costLine, NEEDS_CONNECTION } from '@/lib/messages/send-words';
import { countOf, formatCount } from '@/lib/words';

function totals(preview, when) {
  const { guestIds, skipped, onceInvited } = preview;
  if (!when) return costLine(preview) + (skipped.length > 0 ? ` · ${formatCount(skipped.length)} skipped` : '');
  if (guestIds.length > 0) return `${countOf(guestIds.length, 'guest')} as things stand · ${costLine(preview)}`;
  if (!onceInvited?.guests) return 'Nobody as things stand. Who gets it is decided when it goes.';
  return `${countOf(onceInvited.guests, 'guest')} once invited · ${costLine(onceInvited)}`;
}

/** The Send form's button, under its cost or else the reason that it is disabled. Takes what `useSendDraft` gives. */
export const SendFooter = ({ day, planned, order, changes, preview, query, obstacle, onSend, onPlanned }) => {
  const plan = usePlanSend(day.id, planned?.id);
  const hasGone =
    planned && planned.state !== 'planned' && 'This reminder is no longer planned, so it cannot be changed.';
  const blockedBy = useOnline() ? hasGone || obstacle || (!order.when && preview.refusal?.message) : NEEDS_CONNECTION;
  const count = preview?.guestIds.length;
  const button = order.when
    ? {
        label: planned ? 'Save changes' : 'Plan reminder',
        icon: 'alarm-outline',
        busy: plan.isPending,
        onPress: () => plan.mutate(planned ? changes : order, { onSuccess: onPlanned }),
      }
    : { label: count ? `Send to ${countOf(count, 'guest')}` : 'Send', icon: 'send', onPress: onSend };
  return (
    <>
      {order.when && plan.error && <Notice tone="bad">{plan.error.message}</Notice>}
      <Text aria-live="polite" className={`text-center text-sm ${blockedBy ? 'text-label' : 'font-semibold text-ink'}`}>
        {blockedBy || totals(preview, order.when)}
      </Text>
      {query.error && <Button small variant="secondary" label="Try again" onPress={query.refetch} />}
      <Button {...button} disabled={Boolean(blockedBy)} />
    </>
  );
};
