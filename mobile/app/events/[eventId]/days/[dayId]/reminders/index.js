import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { sendPath } from '@/lib/shell/routes';

const RemindersScreen = () => {
  const { day } = useWorkspace();
  return (
    <Screen
      title="Reminders"
      subtitle={day.label}
      footer={<Button label="Send a reminder" icon="send" onPress={() => router.push(sendPath(day, 'reminder'))} />}
    >
      <EmptyState icon="alarm" title="Remind your guests" message="Each guest can get 3 reminders a day." />
    </Screen>
  );
};

export default RemindersScreen;
