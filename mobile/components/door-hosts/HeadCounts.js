import { Trans, useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { peopleInside } from '@karibu/rules/head-count.js';

const Large = ({ children }) => <Text className="text-3xl font-bold text-heading">{children}</Text>;

/** How many are inside, or came once the day `isOver`, in the figures that the gates show. */
export const HeadCounts = ({ summary, isOver }) => {
  const { t } = useTranslation();
  const { peopleExpected, checkedIn, invited, walkIns, extraPeople } = summary;
  const apart = [
    walkIns > 0 && t('doorHosts.heads.noCard', { count: walkIns }),
    extraPeople > 0 && t('doorHosts.heads.extra', { count: extraPeople }),
  ].filter(Boolean);
  return (
    <View className="gap-0.5">
      <Text className="text-base font-medium text-ink">
        <Trans
          i18nKey={isOver ? 'doorHosts.heads.came' : 'doorHosts.heads.inside'}
          count={peopleExpected}
          values={{ inside: peopleInside(summary) }}
          components={{ large: <Large /> }}
        />
      </Text>
      <Text className="text-sm text-label">
        {[t('doorHosts.heads.cards', { inside: checkedIn, count: invited }), ...apart].join(' · ')}
      </Text>
    </View>
  );
};
