// What a new send, a resend and Send now have in common: the question, and what a host should know before saying yes.
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { isReadyMadeReminder } from '@karibu/rules/templates.js';
import { ListSkeleton } from '@/components/skeletons/ListSkeleton';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useOnline } from '@/hooks/remote/useOnline';
import { explain } from '@/lib/language/explain';
import { costLine } from '@/lib/messages/send-words';
import { isFinal } from '@/lib/messages/stored-send';
import { dueWords } from '@/lib/reminders/when';
import { LimitWarnings } from './ReminderLimit';
import { LastReminded, MomentWarnings, StaleWords } from './SendNotices';
import { SmsBubble } from './SmsBubble';

/** Says what the server answered to a send. */
export const toastSent = ({ state, dueAt, queued }, event, t) =>
  toast(
    state === 'planned'
      ? t('messages.plannedFor', { when: dueWords(dueAt, event, t) })
      : t('messages.onTheWay', { count: queued }),
  );

/** Why a preview did not load. */
export const PreviewError = ({ query: { error, isFetching, refetch } }) => {
  const { t } = useTranslation();
  if (!error) return null;
  const retry = <Button small variant="secondary" label={t('common.tryAgain')} busy={isFetching} onPress={refetch} />;
  return (
    <Notice tone="warn" action={!isFinal(error) && retry}>
      {explain(error, t)}
    </Notice>
  );
};

/** A preview's SMS, and for how many guests at what cost. */
export const TextAndCost = ({ preview }) => {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <SmsBubble>{preview.sample.body}</SmsBubble>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text className="text-base font-semibold text-ink">
          {t('messages.recipients', { count: preview.guestIds.length })}
        </Text>
        <Text className="shrink text-base font-semibold text-ink">{costLine(preview, t)}</Text>
      </View>
    </View>
  );
};

/** Why a host might not want `order` to go now. */
export const Cautions = ({ day, order, preview }) => (
  <>
    <StaleWords day={day} details={preview.staleDetails} />
    <LimitWarnings preview={preview} />
    {isReadyMadeReminder(order) && preview.lastRemindedAt && <LastReminded at={preview.lastRemindedAt} />}
    <MomentWarnings day={day} filter={order.filter} atNight={preview.atNight} />
  </>
);

/**
 * Asks about the preview in `query`, and on yes gives `request()` to the mutation `sending`. After a try that got no
 * answer it repeats that very request. `onSent` gets the server's answer; by default a toast says it.
 */
export const Confirmation = ({ query, sending, request, refusal, disabled, onSent, children, ...sheet }) => {
  const { t } = useTranslation();
  const { event } = useWorkspace();
  const [online, navigation] = [useOnline(), useNavigation()];
  const isInterrupted = sending.isError && !isFinal(sending.error);
  const canSend = sending.isIdle ? query.data && !refusal && !disabled : !isFinal(sending.error ?? {});

  async function confirm() {
    const answer = await sending.mutateAsync(sending.variables ?? request());
    // A slow answer can find the host on another screen, which must not be taken from them.
    if (onSent && navigation.isFocused()) onSent(answer);
    else toastSent(answer, event, t);
  }

  return (
    <ConfirmSheet
      open
      {...sheet}
      confirmLabel={isInterrupted ? t('common.tryAgain') : (sheet.confirmLabel ?? t('messages.sendNow'))}
      disabled={!canSend || !online}
      onConfirm={confirm}
    >
      {query.isLoading && online && <ListSkeleton rows={2} />}
      <PreviewError query={query} />
      {children}
      {refusal && <Notice tone="warn">{explain(refusal, t)}</Notice>}
      {isInterrupted && <Notice tone="good">{t('messages.safeToRetry')}</Notice>}
      {!online && !isInterrupted && <Notice icon="cloud-offline-outline">{t('messages.offline')}</Notice>}
    </ConfirmSheet>
  );
};
