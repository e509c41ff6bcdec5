import { Text, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { useGates } from '@/hooks/door-hosts/useGates';
import { usePlace } from '@/hooks/door-hosts/usePlace';
import { useMembers } from '@/hooks/team/useTeam';
import { gateName, venueTime } from '@/lib/door-hosts/wording';
import { memberName } from '@/lib/team/members';

const HEARD = { tone: 'good', icon: 'checkmark', label: 'In touch' };
const SILENT = { tone: 'warn', icon: 'cloud-offline-outline', label: 'Silent' };
const NOT_READY = { tone: 'neutral', icon: 'time-outline', label: 'Not ready' };

const Gate = ({ name, detail, status }) => (
  <View className="flex-row items-center gap-3">
    <View className="flex-1">
      <Text numberOfLines={2} className="text-base font-medium text-ink">
        {name}
      </Text>
      <Text className="text-sm text-label">{detail}</Text>
    </View>
    <View>
      <Pill {...status} />
    </View>
  </View>
);

const describeGate = ({ lastSeenAt, isSilent }, place) =>
  lastSeenAt
    ? { detail: `Last heard at ${venueTime(lastSeenAt, place)}`, status: isSilent ? SILENT : HEARD }
    : { detail: 'Has never opened the door', status: NOT_READY };

/** Who works the day's door, and when each was last heard. With nobody, it draws nothing. */
export const GatesCard = ({ day }) => {
  const [gates, place] = [useGates(day.id), usePlace()];
  const members = useMembers(day.eventId).data ?? [];
  const invited = members.filter(({ status, dayIds }) => status === 'pending' && dayIds.includes(day.id));
  if (gates.length + invited.length === 0) return null;
  return (
    <Card icon="scan" title="Gates">
      {gates.map((gate) => (
        <Gate key={gate.userId} name={gateName(gate)} {...describeGate(gate, place)} />
      ))}
      {invited.map((member) => (
        <Gate key={member.id} name={memberName(member)} detail="Invited, not joined yet" status={NOT_READY} />
      ))}
      {gates.some(({ isSilent }) => isSilent) && (
        <Text className="text-sm text-label">A silent gate&apos;s check-ins are not counted yet.</Text>
      )}
    </Card>
  );
};
