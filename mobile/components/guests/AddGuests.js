import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath } from '@/lib/shell/routes';

const AddButton = ({ day, className }) => (
  <Button
    label="Add guest"
    icon="person-add"
    className={className}
    onPress={() => router.push(dayPath(day, 'guests/new'))}
  />
);

const ImportButtons = ({ day, onLeave }) => {
  const open = (path) => {
    onLeave?.();
    router.push(dayPath(day, 'guests', path));
  };
  return (
    <>
      <Button label="Paste a list" icon="clipboard-outline" variant="secondary" onPress={() => open('paste')} />
      <Button label="Choose from contacts" icon="book-outline" variant="secondary" onPress={() => open('contacts')} />
    </>
  );
};

export const NoGuests = ({ day }) => {
  const how =
    useWorkspace().days.length > 1
      ? 'Add guests here, or select them on another day’s list and tap Copy.'
      : 'Add guests one by one, or many at once.';
  return (
    <EmptyState icon="people" title="No guests yet" message={`Each day keeps its own list. ${how}`}>
      <AddButton day={day} />
      <ImportButtons day={day} />
    </EmptyState>
  );
};

export const AddGuestsBar = ({ day }) => {
  const [importing, setImporting] = useState(false);
  const close = () => setImporting(false);
  return (
    <View className="flex-row gap-2.5">
      <Button label="Import" icon="download-outline" variant="secondary" onPress={() => setImporting(true)} />
      <AddButton day={day} className="flex-1" />
      <Sheet open={importing} title="Import guests" onClose={close}>
        <ImportButtons day={day} onLeave={close} />
      </Sheet>
    </View>
  );
};
