import { Text, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { useGates } from '@/hooks/door-hosts/useGates';
import { usePlace } from '@/hooks/door-hosts/usePlace';
import { useMembers } from '@/hooks/team/useTeam';
import { daysUntil } from '@/lib/days/day-progress';
import { gateName, venueTime } from '@/lib/door-hosts/wording';
import { memberName } from '@/lib/team/members';

const HEARD = { tone: 'good', icon: 'checkmark', label: 'In touch' };
const SILENT = { tone: 'warn', icon: 'cloud-offline-outline', label: 'Silent' };
const READY = { tone: 'good', icon: 'checkmark', label: 'Ready' };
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

function describeGate({ lastSeenAt, isSilent }, place, isAhead) {
  if (!lastSeenAt) return { detail: 'Has never opened the door', status: NOT_READY };
  const onTheDay = isSilent ? SILENT : HEARD;
  return { detail: `Last heard at ${venueTime(lastSeenAt, place)}`, status: isAhead ? READY : onTheDay };
}

/** Who works the day's door, and when each was last heard, if anybody does. Before the day, silence is no alarm. */
export const GatesCard = ({ day }) => {
  const place = usePlace();
  const isAhead = daysUntil(day, place.timeZone, place.now) > 0;
  const gates = useGates(day.id, isAhead);
  const members = useMembers(day.eventId).data ?? [];
  const invited = members.filter(({ status, dayIds }) => status === 'pending' && dayIds.includes(day.id));
  if (gates.length + invited.length === 0) return null;
  return (
    <Card icon="scan" title="Gates">
      {gates.map((gate) => (
        <Gate key={gate.userId} name={gateName(gate)} {...describeGate(gate, place, isAhead)} />
      ))}
      {invited.map((member) => (
        <Gate key={member.id} name={memberName(member)} detail="Invited, not joined yet" status={NOT_READY} />
      ))}
      {!isAhead && gates.some(({ isSilent }) => isSilent) && (
        <Text className="text-sm text-label">A silent gate&apos;s check-ins are not counted yet.</Text>
      )}
    </Card>
  );
};
