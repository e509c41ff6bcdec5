import { useState } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useGuestsById } from '@/hooks/guests/useGuests';
import { SKIP_WORDS } from '@/lib/messages/send-words';
import { countOf, formatCount } from '@/lib/words';

const [FEW_NAMES, MANY_NAMES] = [3, 200];

/** A few names, and more on request. */
export const Names = ({ heading, names }) => {
  const [shown, setShown] = useState(FEW_NAMES);
  const hidden = names.length - shown;
  return (
    <View className="gap-0.5">
      <Text className="text-sm font-medium text-warn">{heading}</Text>
      {names.length > 0 && <Text className="text-sm text-ink">{names.slice(0, shown).join(', ')}</Text>}
      {hidden > 0 && (
        <Button
          small
          variant="quiet"
          label={`Show ${formatCount(Math.min(hidden, MANY_NAMES))} more`}
          onPress={() => setShown(shown + MANY_NAMES)}
          className="-mb-2 -ml-3 self-start"
        />
      )}
    </View>
  );
};

/** Who a send leaves out, by reason. Without `names`, by id, they are looked up in the `day`'s list. */
export const SkippedGuests = ({ day, skipped, names, verb = 'will be skipped' }) => {
  const guests = useGuestsById(day.id, { enabled: !names && skipped.length > 0 }).data;
  if (skipped.length === 0) return null;
  return (
    <View className="gap-2 rounded-xl bg-warn-soft p-3">
      <View className="flex-row items-center gap-2">
        <Icon name="remove-circle" color="warn" />
        <Text className="flex-1 text-base font-semibold text-warn">
          {countOf(skipped.length, 'guest')} {verb}
        </Text>
      </View>
      {Object.keys(SKIP_WORDS).map((reason) => {
        const some = skipped.filter((skip) => skip.reason === reason);
        const named = some.flatMap(({ guestId }) => names?.[guestId] ?? guests?.get(guestId)?.name ?? []);
        return some.length > 0 && <Names key={reason} heading={SKIP_WORDS[reason]} names={named} />;
      })}
    </View>
  );
};
