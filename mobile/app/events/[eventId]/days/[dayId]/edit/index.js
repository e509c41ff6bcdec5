import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayForm } from '@/components/days/DayForm';
import { DeleteDayButton } from '@/components/days/DeleteDayButton';
import { TellIfOutdated } from '@/components/days/TellGuestsSheet';
import { MovedPlanSheet } from '@/components/reminders/MovedPlanSheet';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useSends } from '@/hooks/messages/useSends';
import { useOneSheet } from '@/hooks/ui/useOneSheet';
import { dashboardPath, goBack } from '@/lib/shell/routes';

const EditDayScreen = () => {
  const { t } = useTranslation();
  const { day } = useWorkspace();
  // As the form found it: after a save whose answer was lost, `day` has the change already.
  const [before] = useState(day);
  const hasPlan = useSends(day.id).data?.some(({ when, state }) => when && state !== 'cancelled');
  const { sheet, show } = useOneSheet();
  const leave = () => goBack(dashboardPath(day));

  function followUp(saved) {
    const hasMoved = saved.startsAt !== before.startsAt;
    if (!hasMoved && saved.venue === before.venue) return leave();
    const showPlan = () => show(<MovedPlanSheet onClose={leave} />);
    show(<TellIfOutdated days={[saved]} onDone={hasMoved && hasPlan ? showPlan : leave} />);
  }

  return (
    <DayForm title={t('days.edit')} saveLabel={t('days.save')} onSaved={followUp}>
      <DeleteDayButton day={day} />
      {sheet}
    </DayForm>
  );
};

export default EditDayScreen;
