import { Stack } from 'expo-router';
import { WorkspaceGuard } from '@/components/shell/WorkspaceGuard';

const guard = ({ route: { name, params }, children }) =>
  name.startsWith('[eventId]') && !name.endsWith('/door/index') ? (
    <WorkspaceGuard eventId={params.eventId} dayId={params.dayId}>
      {children}
    </WorkspaceGuard>
  ) : (
    children
  );

const EventsLayout = () => <Stack screenOptions={{ headerShown: false }} screenLayout={guard} />;

export default EventsLayout;
