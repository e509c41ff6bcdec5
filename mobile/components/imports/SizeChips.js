import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { Chip } from '@/components/ui/Chips';

const SIZES = Array.from({ length: LIMITS.partySize }, (_, at) => at + 1);

export const sizeInWords = (count, t) =>
  [t('paste.single'), t('paste.double')][count - 1] ?? t('common.count.people', { count });

/** A party size in one tap: Single, Double and the `likely` ones, with the rest behind More. */
export const SizeChips = ({ value, likely = [], onChoose }) => {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const sizes = SIZES.filter((size) => showsAll || [1, 2, value, ...likely].includes(size));
  return (
    <View role="group" aria-label={t('paste.roles.partySize.label')} className="flex-row flex-wrap gap-2">
      {sizes.map((size) => (
        <Chip
          key={size}
          label={showsAll && size > 2 ? String(size) : sizeInWords(size, t)}
          selected={size === value}
          aria-pressed={size === value}
          style={{ minWidth: 44 }}
          onPress={() => onChoose(size)}
        />
      ))}
      {!showsAll && <Chip label={t('paste.moreSizes')} onPress={() => setShowsAll(true)} />}
    </View>
  );
};
