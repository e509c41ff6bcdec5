import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { dayName } from '@karibu/rules/spoken-time.js';
import { DoorLogEntries } from '@/components/door-hosts/DoorLogEntries';
import { GatesCard } from '@/components/door-hosts/GatesCard';
import { PrintListButton } from '@/components/door-hosts/PrintListButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDoorLog } from '@/hooks/door-hosts/useDoorLog';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';
import { languageOf } from '@/lib/words';

const DoorLogScreen = () => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const query = useDoorLog(day.id);
  const empty = (
    <>
      <GatesCard day={day} />
      <EmptyState
        icon="qr-code-outline"
        title={t('doorHosts.log.empty.title')}
        message={t('doorHosts.log.empty.message')}
      >
        <Button
          label={t('doorHosts.log.empty.open')}
          icon="qr-code"
          onPress={() => router.dismissTo(dayPath(day, 'door'))}
        />
      </EmptyState>
    </>
  );
  return (
    <Screen
      title={t('doorHosts.log.title')}
      subtitle={dayName(day, languageOf(t))}
      query={query}
      scroll={!query.data?.length}
      footer={<PrintListButton {...{ event, day }} />}
    >
      <QueryState query={query} empty={empty}>
        {(log) => <DoorLogEntries day={day} log={log} />}
      </QueryState>
    </Screen>
  );
};

export default DoorLogScreen;
