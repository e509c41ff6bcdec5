import { router } from 'expo-router';
import { DayForm } from '@/components/days/DayForm';
import { dashboardPath } from '@/lib/shell/routes';

const NewDayScreen = () => (
  <DayForm title="New day" saveLabel="Add day" onSaved={(day) => router.dismissTo(dashboardPath(day))} />
);

export default NewDayScreen;
