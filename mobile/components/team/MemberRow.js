import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { dayName } from '@karibu/rules/spoken-time.js';
import { ListRow } from '@/components/ui/ListRow';
import { memberName } from '@/lib/team/members';
import { languageOf } from '@/lib/words';
import { RolePill } from './RolePill';

export const MemberRow = ({ member, days, isUser, onPress }) => {
  const { t } = useTranslation();
  const theirDays = days.filter(({ id }) => member.dayIds.includes(id)).map((day) => dayName(day, languageOf(t)));
  return (
    <ListRow
      title={isUser ? t('team.you', { name: memberName(member) }) : memberName(member)}
      subtitle={member.displayName && formatPhone(member.phone)}
      onPress={onPress}
    >
      <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <RolePill role={member.role} />
        {member.role === 'scanner' && (
          <Text numberOfLines={2} className="shrink text-sm text-label">
            {theirDays.join(', ') || t('team.noDay')}
          </Text>
        )}
      </View>
    </ListRow>
  );
};
