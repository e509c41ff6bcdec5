import { DeleteEventButton } from '@/components/events/DeleteEventButton';
import { EventForm } from '@/components/events/EventForm';
import { toast } from '@/components/ui/Toast';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { eventPath, goBack } from '@/lib/shell/routes';

const EditEventScreen = () => {
  const { event } = useWorkspace();
  const finish = () => {
    toast('Event saved');
    goBack(eventPath(event.id));
  };
  return (
    <EventForm title="Edit event" event={event} saveLabel="Save event" onSaved={finish}>
      <DeleteEventButton event={event} />
    </EventForm>
  );
};

export default EditEventScreen;
