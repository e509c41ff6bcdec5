import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { DoorMenu } from './DoorMenu';
import { DoorNotices } from './DoorNotices';

/** The top bar, menu and notices around the door. `children` is called with whether the menu covers it. */
export const DoorFrame = ({ title, eventId, dayId, gate: { event, days }, children }) => {
  const [isMenuOpen, setMenuOpen] = useState(false);
  const isHost = Boolean(event && dayId) && event.role !== 'scanner';
  return (
    <Screen
      title={title}
      subtitle={event?.title}
      back={isHost}
      banners={false}
      scroll={false}
      actions={<IconButton icon="menu" label="Menu" onPress={() => setMenuOpen(true)} />}
    >
      <DoorNotices />
      {children(isMenuOpen)}
      <DoorMenu open={isMenuOpen} onClose={() => setMenuOpen(false)} {...{ eventId, dayId, days, isHost }} />
    </Screen>
  );
};
