import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DayForm } from '@/components/days/DayForm';
import { dashboardPath } from '@/lib/shell/routes';

const NewDayScreen = () => {
  const { t } = useTranslation();
  return (
    <DayForm title={t('days.new')} saveLabel={t('days.add')} onSaved={(day) => router.dismissTo(dashboardPath(day))} />
  );
};

export default NewDayScreen;
