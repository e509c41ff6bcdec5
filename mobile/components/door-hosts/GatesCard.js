import { Text, View } from 'react-native';
import { isDayOver } from '@karibu/rules/day-hours.js';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { useGates } from '@/hooks/door-hosts/useGates';
import { useVenueWording } from '@/hooks/door-hosts/useVenueWording';
import { useMembers } from '@/hooks/team/useTeam';
import { titledGates } from '@/lib/door-hosts/gates';
import { doorTime } from '@/lib/scanner/wording';
import { memberName } from '@/lib/team/members';
import { GateAlarms } from './GateAlarms';

const GOOD = { tone: 'good', icon: 'checkmark' };
const NOT_READY = { tone: 'neutral', icon: 'time-outline', label: 'doorHosts.gates.notReady' };
const PILLS = {
  ready: { ...GOOD, label: 'doorHosts.gates.ready' },
  at_door: { ...GOOD, label: 'doorHosts.gates.inTouch' },
  silent: { tone: 'warn', icon: 'cloud-offline-outline', label: 'doorHosts.gates.silent' },
  away: { tone: 'neutral', icon: 'exit-outline', label: 'doorHosts.gates.away' },
};

function detailOf({ state, lastSeenAt }, wording) {
  const { t } = wording;
  if (state === 'invited') return t('doorHosts.gates.invited');
  if (!lastSeenAt) return t('doorHosts.gates.neverOpened');
  return t(state === 'lapsed' ? 'doorHosts.gates.lapsed' : 'doorHosts.gates.lastHeard', {
    time: doorTime(lastSeenAt, wording),
  });
}

const Gate = ({ gate, wording }) => {
  const pill = PILLS[gate.state] ?? NOT_READY;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text numberOfLines={2} className="text-base font-medium text-ink">
          {gate.title}
        </Text>
        <Text className="text-sm text-label">{detailOf(gate, wording)}</Text>
      </View>
      <View>
        <Pill {...pill} label={wording.t(pill.label)} />
      </View>
    </View>
  );
};

const Gates = ({ day, wording }) => {
  const members = useMembers(day.eventId).data ?? [];
  const invited = members
    .filter(({ status, dayIds }) => status === 'pending' && dayIds.includes(day.id))
    .map((member) => ({ id: member.id, title: memberName(member), state: 'invited' }));
  const gates = [...titledGates(useGates(day.id), wording.t), ...invited];
  if (gates.length === 0) return null;
  return (
    <Card icon="scan" title={wording.t('doorHosts.gates.title')}>
      <GateAlarms day={day} />
      {gates.map((gate) => (
        <Gate key={gate.id ?? gate.userId} gate={gate} wording={wording} />
      ))}
    </Card>
  );
};

/** Each phone of the day's door and how it stands, until the day is over. */
export const GatesCard = ({ day }) => {
  const wording = useVenueWording();
  return isDayOver(day, wording.timeZone, wording.now) ? null : <Gates day={day} wording={wording} />;
};
