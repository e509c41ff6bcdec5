import { Stack } from 'expo-router';
import { WorkspaceGate } from '@/components/shell/WorkspaceGate';

const guard = ({ route: { name, params }, children }) =>
  name.startsWith('[eventId]') && !name.endsWith('/door/index') ? (
    <WorkspaceGate eventId={params.eventId} dayId={params.dayId}>
      {children}
    </WorkspaceGate>
  ) : (
    children
  );

const EventsLayout = () => <Stack screenOptions={{ headerShown: false }} screenLayout={guard} />;

export default EventsLayout;
