import { router } from 'expo-router';
import { DoorLogEntries } from '@/components/door-hosts/DoorLogEntries';
import { GatesCard } from '@/components/door-hosts/GatesCard';
import { PrintListButton } from '@/components/door/PrintListButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDoorLog } from '@/hooks/door-hosts/useDoorLog';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';

const DoorLogScreen = () => {
  const { event, day } = useWorkspace();
  const query = useDoorLog(day.id);
  const empty = (
    <>
      <GatesCard day={day} />
      <EmptyState
        icon="qr-code-outline"
        title="Nobody has arrived yet"
        message="Check-ins from every gate show here. Print the list beforehand, for when every battery is flat."
      >
        <Button label="Open the scanner" icon="qr-code" onPress={() => router.dismissTo(dayPath(day, 'door'))} />
      </EmptyState>
    </>
  );
  return (
    <Screen
      title="Door log"
      subtitle={day.label}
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
