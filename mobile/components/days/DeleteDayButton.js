import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { dayName } from '@karibu/rules/spoken-time.js';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { toast } from '@/components/ui/Toast';
import { useDays, useDeleteDay } from '@/hooks/days/useDays';
import { useMembers } from '@/hooks/team/useTeam';
import { eventPath } from '@/lib/shell/routes';
import { memberName } from '@/lib/team/members';
import { languageOf } from '@/lib/words';

const LeftWithNoDay = ({ day, members }) => {
  const { t } = useTranslation();
  const names = members
    .filter(({ dayIds }) => dayIds.length === 1 && dayIds[0] === day.id)
    .map((member) => memberName(member, t));
  if (names.length === 0) return null;
  return <Notice tone="warn">{t('days.delete.onlyDoor', { names })}</Notice>;
};

export const DeleteDayButton = ({ day }) => {
  const { t } = useTranslation();
  const { data: days } = useDays(day.eventId);
  const { data: members = [] } = useMembers(day.eventId);
  const { mutateAsync } = useDeleteDay(day);
  if (days?.length === 1) {
    return <Text className="text-center text-sm text-label">{t('days.delete.onlyDay')}</Text>;
  }

  async function remove() {
    await mutateAsync();
    router.dismissTo(eventPath(day.eventId));
    toast(t('days.delete.done'));
  }
  return (
    <ConfirmButton
      label={t('days.delete.label')}
      icon="trash-outline"
      destructive
      title={t('days.delete.question', { day: dayName(day, languageOf(t)) })}
      message={t('days.delete.message')}
      onConfirm={remove}
    >
      <LeftWithNoDay day={day} members={members} />
    </ConfirmButton>
  );
};
