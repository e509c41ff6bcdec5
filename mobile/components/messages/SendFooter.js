import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { waitingForMorning } from '@/hooks/messages/useMorning';
import { usePlanSend } from '@/hooks/messages/useSends';
import { useOnline } from '@/hooks/remote/useOnline';
import { explain } from '@/lib/language/explain';
import { costLine } from '@/lib/messages/send-words';
import { SaveChangesButton } from './SaveChangesButton';

const isOnlyForMorning = (preview) => preview?.guestIds.length === 0 && waitingForMorning(preview).length > 0;

function totals(preview, when, t) {
  const { guestIds, onceInvited } = preview;
  if (!when) return isOnlyForMorning(preview) ? t('send.allAtLimit') : costLine(preview, t);
  if (guestIds.length > 0) return `${t('send.asThingsStand', { count: guestIds.length })} · ${costLine(preview, t)}`;
  if (!onceInvited?.guests) return t('send.nobodyYet');
  return `${t('send.onceInvited', { count: onceInvited.guests })} · ${costLine(onceInvited, t)}`;
}

function sendLabel(preview, t) {
  if (isOnlyForMorning(preview)) return t('messages.morning.confirm');
  const count = preview?.guestIds.length;
  return count ? t('send.sendTo', { count }) : t('send.send');
}

/** The Send form's button, under its cost or else the reason that it is disabled. Takes what `useSendDraft` gives. */
export const SendFooter = ({ day, planned, order, changes, clashes, preview, query, obstacle, onSend, onPlanned }) => {
  const { t } = useTranslation();
  const planning = usePlanSend(day.id, planned?.id);
  const refusal = !order.when && !isOnlyForMorning(preview) && preview?.refusal;
  const blockedBy =
    (!useOnline() && t('messages.offline')) ||
    (planned && planned.state !== 'planned' && t('send.noLongerPlanned')) ||
    obstacle ||
    (refusal && explain(refusal, t));
  const disabled = Boolean(blockedBy);
  const plan = (body) => planning.mutate(body, { onSuccess: onPlanned });
  const planButton = { icon: 'alarm-outline', busy: planning.isPending, disabled };
  return (
    <>
      {order.when && planning.error && <Notice tone="bad">{explain(planning.error, t)}</Notice>}
      <Text aria-live="polite" className={`text-center text-sm ${blockedBy ? 'text-label' : 'font-semibold text-ink'}`}>
        {blockedBy || totals(preview, order.when, t)}
      </Text>
      {query.error && !(query.error.status < 500) && (
        <Button small variant="secondary" label={t('common.tryAgain')} onPress={query.refetch} />
      )}
      {planned && <SaveChangesButton {...planButton} {...{ planned, changes, clashes }} onSave={plan} />}
      {!planned && order.when && <Button {...planButton} label={t('send.planIt')} onPress={() => plan(order)} />}
      {!planned && !order.when && (
        <Button label={sendLabel(preview, t)} icon="send" disabled={disabled} onPress={onSend} />
      )}
    </>
  );
};
