import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TellIfOutdated } from '@/components/days/TellGuestsSheet';
import { DeleteEventButton } from '@/components/events/DeleteEventButton';
import { EventForm } from '@/components/events/EventForm';
import { toast } from '@/components/ui/Toast';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { eventPath, goBack } from '@/lib/shell/routes';

const EditEventScreen = () => {
  const { t } = useTranslation();
  const { event, days } = useWorkspace();
  // As the form found it: after a save whose answer was lost, `event` has the change already.
  const [zoneBefore] = useState(event.timeZone);
  const [hasMoved, setHasMoved] = useState(false);
  const leave = () => goBack(eventPath(event.id));

  function followUp({ timeZone }) {
    toast(t('eventForm.saved'));
    if (timeZone === zoneBefore) leave();
    else setHasMoved(true);
  }
  return (
    <EventForm title={t('eventForm.edit')} event={event} saveLabel={t('eventForm.save')} onSaved={followUp}>
      <DeleteEventButton event={event} />
      {hasMoved && <TellIfOutdated days={days.filter(({ startsAt }) => startsAt)} onDone={leave} />}
    </EventForm>
  );
};

export default EditEventScreen;
