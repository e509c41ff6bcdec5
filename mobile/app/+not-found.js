import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/account/useUser';
import { startAt } from '@/lib/shell/routes';

const NotFoundScreen = () => {
  const { t } = useTranslation();
  const home = useUser() ? '/' : '/sign-in';
  return (
    <Screen title="Karibu" back={false}>
      <EmptyState icon="compass-outline" title={t('common.noPage.title')} message={t('common.noPage.message')}>
        <Button label={t('common.noPage.start')} onPress={() => startAt(home)} />
      </EmptyState>
    </Screen>
  );
};

export default NotFoundScreen;
