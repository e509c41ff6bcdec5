import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { OutdatedNotice } from '@/components/guests/OutdatedNotice';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { useAudiences } from '@/hooks/messages/useMessages';
import { useForecasts } from '@/hooks/reminders/usePlan';
import { isForOutdated, notReachedWords, outdatedNews } from '@/lib/days/who-lacks-what';
import { dayPath } from '@/lib/shell/routes';

const openNotReached = (day) => router.push(dayPath(day, 'not-reached'));

/** The guests who lack a change, what is being done about it, and what a host can still do. */
export const OutdatedGuests = ({ event, day, summary, planned, onTell }) => {
  const { t } = useTranslation();
  const audiences = useAudiences(day.id, 'update').data;
  const forecasts = useForecasts(day.id, { enabled: planned.some(isForOutdated) }).data;
  const { canTell, ...news } = outdatedNews({ event, day, summary, planned, forecasts, audiences }, t);
  const action = canTell
    ? { label: t('guests.outdated.tell'), icon: 'send', onPress: onTell }
    : { label: t('dashboard.lacks.seeWho'), variant: 'secondary', onPress: () => openNotReached(day) };
  return <OutdatedNotice dayId={day.id} {...news} action={action} />;
};

/** The guests whom a card or a reminder has not reached. */
export const NotReachedGuests = ({ day, summary }) => {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      onPress={() => openNotReached(day)}
      className="min-h-12 flex-row items-center gap-2.5 rounded-xl bg-bad-soft px-3 py-2 active:opacity-70"
    >
      <Icon name="alert-circle" size={22} color="bad" />
      <Text className="flex-1 text-base font-semibold text-bad">{notReachedWords(summary, t)}</Text>
      <Icon name="chevron-forward" size={18} color="bad" />
    </Pressable>
  );
};
