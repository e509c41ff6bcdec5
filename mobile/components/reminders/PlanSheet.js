import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { PreviewError } from '@/components/messages/Confirmation';
import { NightWarning } from '@/components/messages/SendNotices';
import { SmsBubble } from '@/components/messages/SmsBubble';
import { Bone, Skeleton } from '@/components/skeletons/Skeleton';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { usePlanPreview, useSavePlan } from '@/hooks/reminders/usePlan';
import { useOnline } from '@/hooks/remote/useOnline';
import { explain } from '@/lib/language/explain';
import { costLine } from '@/lib/messages/send-words';
import { PlanStep } from './PlanOffers';

const Forecast = ({ forecast: { onceInvited, problem, atNight } }) => {
  const { t } = useTranslation();
  return (
    <>
      {onceInvited.sample && <SmsBubble>{onceInvited.sample.body}</SmsBubble>}
      {problem && <Notice tone="warn">{explain(problem, t)}</Notice>}
      {atNight && <NightWarning />}
    </>
  );
};

const Cost = ({ preview: { sends, onceInvited } }) => {
  const { t } = useTranslation();
  const count = Math.max(...sends.map((send) => send.onceInvited.guests));
  if (count === 0) return <Notice>{t('reminders.plan.nobodyYet')}</Notice>;
  return (
    <View className="gap-0.5">
      <Text className="text-base font-semibold text-ink">{costLine(onceInvited, t)}</Text>
      <Text className="text-sm text-label">{t('reminders.plan.forGuests', { count })}</Text>
    </View>
  );
};

/** The one confirmation of ready-made `orders`: when each goes, what it says, and the cost of them all. */
export const PlanSheet = ({ event, day, orders, onClose }) => {
  const { t } = useTranslation();
  const query = usePlanPreview(day.id, orders);
  const save = useSavePlan(day.id);
  const online = useOnline();
  const words = (what) =>
    orders[0].templateId === 'thanks'
      ? t(`reminders.plan.thanks.${what}`)
      : t(`reminders.plan.reminders.${what}`, { count: orders.length });
  return (
    <ConfirmSheet
      open
      title={words('question')}
      confirmLabel={words('confirm')}
      disabled={!online || !query.isSuccess}
      onConfirm={() => save.mutateAsync(orders).then(() => toast(words('done')))}
      onClose={onClose}
    >
      {query.data && <Cost preview={query.data} />}
      {orders.map((order, index) => (
        <View key={index} className="gap-1.5">
          <PlanStep {...{ event, day, order }} />
          {query.data && <Forecast forecast={query.data.sends[index]} />}
          {query.isLoading && (
            <Skeleton>
              <Bone className="h-24 rounded-2xl" />
            </Skeleton>
          )}
        </View>
      ))}
      {online ? (
        <PreviewError query={query} />
      ) : (
        <Notice icon="cloud-offline-outline">{t('reminders.plan.offline')}</Notice>
      )}
    </ConfirmSheet>
  );
};
