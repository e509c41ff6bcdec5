import { Text, View } from 'react-native';
import { Card, Fact } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmSheet';
import { toast } from '@/components/ui/Toast';
import { useReplaceCard, useUndoCheckIn } from '@/hooks/door-hosts/useGuestAtDoor';
import { useWording } from '@/hooks/door/useWording';
import { doorTime } from '@/lib/scanner/wording';
import { CheckInButton } from './CheckInButton';

function arrival({ checkedInAt, checkedInCount, partySize }, wording) {
  const { t } = wording;
  if (!checkedInAt) return t('doorHosts.guest.notArrived');
  const time = t('doorHosts.guest.arrived', { time: doorTime(checkedInAt, wording) });
  return partySize > 1 ? `${time}\n${t('door.name.someIn', { inside: checkedInCount, size: partySize })}` : time;
}

/** A guest's door code and check-in, for a host. */
export const GuestDoorCard = ({ event, guest }) => {
  const wording = useWording(event.timeZone);
  const { t } = wording;
  const undo = useUndoCheckIn(guest);
  const replaceCard = useReplaceCard(guest);
  const { name, doorCode, checkedInCount, extraPeople = 0 } = guest;
  return (
    <Card icon="qr-code" title={t('doorHosts.guest.title')}>
      <View className="flex-row gap-6">
        <Fact label={t('door.ways.code')} value={doorCode} className="shrink" />
        <Fact label={t('doorHosts.guest.checkIn')} value={arrival(guest, wording)} className="flex-1" />
      </View>
      {extraPeople > 0 && (
        <Text className="text-sm text-warn">{t('doorHosts.guest.extra', { count: extraPeople })}</Text>
      )}
      {/* When a gate admits some of the party, an open question closes, and does not change under a finger. */}
      {checkedInCount < guest.partySize && <CheckInButton key={checkedInCount} guest={guest} />}
      {checkedInCount + extraPeople > 0 && (
        <ConfirmButton
          label={t('doorHosts.guest.undo.label')}
          icon="arrow-undo-outline"
          small
          title={t('doorHosts.guest.undo.title')}
          message={t('doorHosts.guest.undo.message', { name, count: checkedInCount + extraPeople })}
          onConfirm={() => undo.mutateAsync().then(() => toast(t('doorHosts.guest.undo.done')))}
        />
      )}
      <ConfirmButton
        label={t('doorHosts.guest.replace.label')}
        icon="refresh"
        variant="secondary"
        small
        destructive
        title={t('doorHosts.guest.replace.title')}
        message={t('doorHosts.guest.replace.message', { name, doorCode })}
        onConfirm={() =>
          replaceCard
            .mutateAsync()
            .then(() =>
              toast(t(guest.phone ? 'doorHosts.guest.replace.inviteAgain' : 'doorHosts.guest.replace.printAgain')),
            )
        }
      />
    </Card>
  );
};
