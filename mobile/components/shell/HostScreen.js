// In the web build, Metro gives the router this in the place of each of the hosts' screens.
import { useRoute } from 'expo-router/react-navigation';
import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardsSkeleton } from '@/components/skeletons/CardsSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/remote/useOnline';
import { useHostApp } from '@/hooks/shell/useHostApp';

const NotLoaded = () => {
  const { t } = useTranslation();
  return useOnline() ? (
    <EmptyState icon="alert-circle-outline" title={t('common.notLoaded')}>
      {/* A reload, since the server may have a new release and no longer this one's script. */}
      <Button label={t('common.tryAgain')} icon="refresh" onPress={() => window.location.reload()} />
    </EmptyState>
  ) : (
    <EmptyState icon="cloud-offline-outline" title={t('common.offline.title')} message={t('common.offline.message')} />
  );
};

const HostScreen = () => {
  const { name } = useRoute();
  const { screenOf, hasFailed } = useHostApp();
  if (screenOf) return createElement(screenOf(name));
  return (
    <Screen title="Karibu" back="/events">
      {hasFailed ? <NotLoaded /> : <CardsSkeleton />}
    </Screen>
  );
};

export default HostScreen;
