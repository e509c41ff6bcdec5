import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { ResultCard } from './ResultCard';

/** Lays the result card, if there is one, over the foot of its parent. The props are `ResultCard`'s. */
export const ResultSlot = (props) => {
  const { t } = useTranslation();
  const { card } = props;
  return (
    <View aria-live="assertive" pointerEvents="box-none" className="absolute inset-2 justify-end gap-1.5">
      {/* Outside the card, so that nothing on it moves. */}
      {card?.isNextWaiting && (
        <View className="rounded-xl bg-ink px-3 py-1.5">
          <Text className="text-center text-sm font-semibold text-caution">
            {t(card.outside > 0 ? 'door.card.checkInFirst' : 'door.card.closeFirst')}
          </Text>
        </View>
      )}
      {card && <ResultCard key={card.turn} {...props} />}
    </View>
  );
};
