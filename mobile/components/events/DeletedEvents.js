import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { LIMITS } from '@karibu/rules/limits.js';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useDeletedEvents, useRestoreEvent } from '@/hooks/events/useEvents';

const DeletedEvent = ({ event }) => {
  const { mutate, isPending, error } = useRestoreEvent(event);
  return (
    <ListRow
      title={event.title}
      subtitle={`Erased for good on ${format(addDays(event.deletedAt, LIMITS.restoreDays), 'd MMM yyyy')}`}
      right={
        <Button
          label="Restore"
          aria-label={`Restore ${event.title}`}
          variant="secondary"
          small
          busy={isPending}
          onPress={mutate}
        />
      }
    >
      {error && <Notice tone="bad">{error.message}</Notice>}
    </ListRow>
  );
};

/** The events that can still be restored. With none, it draws nothing. */
export const DeletedEvents = () => {
  const { data: events = [] } = useDeletedEvents();
  if (events.length === 0) return null;
  return (
    <Section title="Recently deleted">
      <RowGroup>
        {events.map((event) => (
          <DeletedEvent key={event.id} event={event} />
        ))}
      </RowGroup>
    </Section>
  );
};
