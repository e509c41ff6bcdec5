import { Text } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useMarkReached } from '@/hooks/messages/useMessages';
import { Addressee } from './Addressee';

export const MarkReachedSheet = ({ guest, note, onClose }) => {
  const mark = useMarkReached();
  return (
    <ConfirmSheet
      open={Boolean(guest)}
      title="Mark as reached?"
      confirmLabel="Mark as reached"
      cancelLabel="Not yet"
      onConfirm={() => mark.mutateAsync({ id: guest.id, reached: true })}
      onClose={onClose}
    >
      <Addressee name={guest?.name} />
      {note && <Notice tone="good">{note}</Notice>}
      <Text className="text-base text-label">
        Do this once they have their card and know all that was sent so far. They then leave Not reached, and get
        reminders like everyone else.
      </Text>
    </ConfirmSheet>
  );
};
