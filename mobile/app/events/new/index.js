import { useTranslation } from 'react-i18next';
import { EventForm } from '@/components/events/EventForm';
import { eventPath, startAt } from '@/lib/shell/routes';

const NewEventScreen = () => {
  const { t } = useTranslation();
  return (
    <EventForm
      title={t('eventForm.new')}
      back="/events"
      saveLabel={t('events.create')}
      onSaved={({ id }) => startAt(eventPath(id))}
    />
  );
};

export default NewEventScreen;
