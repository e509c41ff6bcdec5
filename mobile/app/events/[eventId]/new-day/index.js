import { DayForm } from '@/components/days/DayForm';

const NewDayScreen = () => <DayForm title="New day" saveLabel="Add day" />;

export default NewDayScreen;
