import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { admissible } from '@/lib/door/result-card';
import { BLANKS } from './CodeBox';
import { ResultCard } from './ResultCard';

function whatIsNext({ card, role }, nextDigits, t) {
  if (nextDigits) return t('door.code.next', { digits: nextDigits + BLANKS.slice(nextDigits.length) });
  if (!card.isNextWaiting) return null;
  if (admissible(card, role) > 0) return t('door.card.checkInFirst');
  return t(card.kind === 'admitted' && card.stage !== 'unsaved' ? 'door.card.nextComing' : 'door.card.closeFirst');
}

/**
 * Lays the result card, if there is one, over the foot of its parent, and above it the `nextDigits` typed meanwhile.
 * The other props are `ResultCard`'s.
 */
export const ResultSlot = ({ nextDigits, ...props }) => {
  const { t } = useTranslation();
  const { card } = props;
  const next = card && whatIsNext(props, nextDigits, t);
  return (
    <View aria-live="assertive" pointerEvents="box-none" className="absolute inset-x-2 inset-y-1 justify-end gap-1">
      {/* Outside the card, so that nothing on it moves. */}
      {Boolean(next) && (
        <View className="rounded-xl bg-ink px-3 py-1">
          <Text className="text-center text-sm font-semibold text-caution">{next}</Text>
        </View>
      )}
      {card && <ResultCard key={card.turn} {...props} />}
    </View>
  );
};
