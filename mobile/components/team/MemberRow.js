import { Text } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { ListRow } from '@/components/ui/ListRow';
import { memberName } from '@/lib/team/members';
import { RolePill } from './RolePill';

export const MemberRow = ({ member, days, isUser, onPress }) => {
  const theirDays = days.filter(({ id }) => member.dayIds.includes(id)).map(({ label }) => label);
  return (
    <ListRow
      title={isUser ? `${memberName(member)} (you)` : memberName(member)}
      subtitle={member.displayName && formatPhone(member.phone)}
      right={<RolePill role={member.role} />}
      onPress={onPress}
    >
      {member.role === 'scanner' && (
        <Text numberOfLines={2} className="text-sm text-label">
          {theirDays.join(', ') || 'No day at the door'}
        </Text>
      )}
    </ListRow>
  );
};
