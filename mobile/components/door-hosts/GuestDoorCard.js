import { View } from 'react-native';
import { Card, Fact } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useReplaceCard, useUndoCheckIn } from '@/hooks/door-hosts/useGuestAtDoor';
import { useNow } from '@/hooks/ui/useNow';
import { venueTime } from '@/lib/door-hosts/wording';
import { peopleOf } from '@/lib/words';
import { CheckInButton } from './CheckInButton';

function arrival({ checkedInAt, checkedInCount, partySize }, place) {
  if (!checkedInAt) return 'Not arrived';
  const time = `Checked in at ${venueTime(checkedInAt, place)}`;
  return partySize > 1 ? `${time}\n${checkedInCount} of ${partySize} in` : time;
}

/** A guest's door code and check-in, for a host. */
export const GuestDoorCard = ({ event, guest }) => {
  const now = useNow();
  const undo = useUndoCheckIn(guest);
  const replaceCard = useReplaceCard(guest);
  return (
    <Card icon="qr-code" title="At the door">
      <View className="flex-row gap-6">
        <Fact label="Door code" value={guest.doorCode} />
        <Fact label="Check-in" value={arrival(guest, { timeZone: event.timeZone, now })} className="flex-1" />
      </View>
      {/* When a gate admits some of the party, an open question closes, and does not change under a finger. */}
      {guest.checkedInCount < guest.partySize && <CheckInButton key={guest.checkedInCount} guest={guest} />}
      {Boolean(guest.checkedInAt) && (
        <ConfirmButton
          label="Undo check-in"
          icon="arrow-undo-outline"
          small
          title="Undo this check-in?"
          message={`${guest.name} (${peopleOf(guest.checkedInCount)}) will count as not arrived, and the card will scan green again.`}
          onConfirm={() => undo.mutateAsync().then(() => toast('Check-in undone'))}
        />
      )}
      <ConfirmButton
        label="Replace card"
        icon="refresh"
        variant="secondary"
        small
        destructive
        title="Replace this card?"
        message={`The link, the QR code and the door code ${guest.doorCode} of ${guest.name} stop working. Do this when a card was lost or forwarded, and then send the invitation again.`}
        onConfirm={() => replaceCard.mutateAsync().then(() => toast('Card replaced. Send the invitation again.'))}
      />
    </Card>
  );
};
