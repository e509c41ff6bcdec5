import { useState } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SKIP_WORDS } from '@/lib/messages/send-words';
import { countOf, formatCount } from '@/lib/words';

const [FEW_NAMES, MANY_NAMES] = [3, 200];

const Reason = ({ reason, names }) => {
  const [shown, setShown] = useState(FEW_NAMES);
  const hidden = names.length - shown;
  return (
    <View className="gap-0.5">
      <Text className="text-sm font-medium text-warn">{SKIP_WORDS[reason]}</Text>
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

/** Who a send leaves out, by reason. `verb` is "will be skipped" unless the send is over. */
export const SkippedGuests = ({ skipped, nameOf, verb = 'will be skipped' }) => {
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
        const names = some.flatMap(({ guestId }) => nameOf(guestId) ?? []);
        return some.length > 0 && <Reason key={reason} reason={reason} names={names} />;
      })}
    </View>
  );
};
