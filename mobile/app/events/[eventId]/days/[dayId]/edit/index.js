import { DayForm } from '@/components/days/DayForm';
import { DeleteDayButton } from '@/components/days/DeleteDayButton';
import { useSummary } from '@/hooks/days/useDays';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dashboardPath, goBack } from '@/lib/shell/routes';

const EditDayScreen = () => {
  const { day } = useWorkspace();
  const { data: summary } = useSummary(day.id);
  return (
    <DayForm
      title="Edit day"
      saveLabel="Save day"
      onSaved={() => goBack(dashboardPath(day))}
      invited={summary?.notSent < summary?.invited}
    >
      <DeleteDayButton day={day} />
    </DayForm>
  );
};

export default EditDayScreen;
