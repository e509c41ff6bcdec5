import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useSends } from '@/hooks/messages/useSends';
import { isDoubled } from '@/lib/reminders/timeline';

/** Warns when `order`, which may be a change to the send `planned`, would say again what is planned for `due`. */
export const PlannedTwice = ({ day, planned, order, due }) => {
  const { t } = useTranslation();
  const others = useSends(day.id).data?.filter(({ state }) => state === 'planned') ?? [];
  const send = { filter: null, guestIds: null, ...order, id: planned?.id, dueAt: due };
  if (!isDoubled(send, others)) return null;
  return <Notice tone="warn">{t('reminders.alreadyPlanned')}</Notice>;
};
