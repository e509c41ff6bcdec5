import { useTranslation } from 'react-i18next';
import { DeleteEventButton } from '@/components/events/DeleteEventButton';
import { EventForm } from '@/components/events/EventForm';
import { toast } from '@/components/ui/Toast';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { eventPath, goBack } from '@/lib/shell/routes';

const EditEventScreen = () => {
  const { t } = useTranslation();
  const { event } = useWorkspace();
  const finish = () => {
    toast(t('eventForm.saved'));
    goBack(eventPath(event.id));
  };
  return (
    <EventForm title={t('eventForm.edit')} event={event} saveLabel={t('eventForm.save')} onSaved={finish}>
      <DeleteEventButton event={event} />
    </EventForm>
  );
};

export default EditEventScreen;
