import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { bestActionOf, reasonFor } from '@/lib/messages/not-reached';
import { TroubleSheet } from './TroubleSheet';

/** One guest of Not reached: the best action beside them, and the others behind a tap. While there are `ticks`, a tap ticks. */
export const NotReachedGuest = ({ day, row, online, actions, ticks }) => {
  const { t } = useTranslation();
  const best = bestActionOf(row);
  const label = t(`notReached.actions.${best}`);
  const act = { call: () => actions.call(row), fix: () => actions.fix(row), mark: () => actions.mark([row]) }[best];
  const isTicked = ticks.ids?.has(row.guestId);
  const tap = ticks.ids
    ? { role: 'checkbox', 'aria-checked': isTicked, onPress: () => ticks.mark([{ id: row.guestId }], !isTicked) }
    : { role: 'button', onPress: () => actions.show(<TroubleSheet row={row} actions={actions} />) };
  return (
    <View className="flex-row items-center border-b border-hairline bg-surface">
      <Pressable
        {...tap}
        className="min-h-14 flex-1 flex-row items-center gap-3 px-gutter py-2.5 active:bg-neutral-soft"
      >
        {ticks.ids && <CheckMark checked={isTicked} />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1">
            <Text numberOfLines={2} className="shrink text-base font-medium text-ink">
              {row.name}
            </Text>
            {!ticks.ids && <Icon name="chevron-forward" size={16} color="muted" />}
          </View>
          <Text className="text-sm text-label">{reasonFor(row, day, t)}</Text>
        </View>
      </Pressable>
      {!ticks.ids && (
        <Button
          small
          variant="secondary"
          className="mr-gutter w-[104px]"
          label={label}
          aria-label={`${label}: ${row.name}`}
          disabled={!online && best !== 'call'}
          onPress={act ?? (() => actions.remedy([row]))}
        />
      )}
    </View>
  );
};
