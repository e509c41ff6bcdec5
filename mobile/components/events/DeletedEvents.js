import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@karibu/rules/limits.js';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useDeletedEvents, useRestoreEvent } from '@/hooks/events/useEvents';
import { explain } from '@/lib/language/explain';
import { dateInWords } from '@/lib/words';

const DeletedEvent = ({ event }) => {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRestoreEvent(event);
  return (
    <ListRow
      title={event.title}
      subtitle={t('events.deleted.erasedOn', {
        date: dateInWords(addDays(event.deletedAt, LIMITS.restoreDays), event.timeZone, t),
      })}
      right={
        <Button
          label={t('events.deleted.restore')}
          aria-label={t('events.deleted.restoreEvent', { title: event.title })}
          variant="secondary"
          small
          busy={isPending}
          onPress={mutate}
        />
      }
    >
      {error && <Notice tone="bad">{explain(error, t)}</Notice>}
    </ListRow>
  );
};

/** The events that can still be restored. With none, it draws nothing. */
export const DeletedEvents = () => {
  const { t } = useTranslation();
  const { data: events = [] } = useDeletedEvents();
  if (events.length === 0) return null;
  return (
    <Section title={t('events.deleted.title')}>
      <RowGroup>
        {events.map((event) => (
          <DeletedEvent key={event.id} event={event} />
        ))}
      </RowGroup>
    </Section>
  );
};
