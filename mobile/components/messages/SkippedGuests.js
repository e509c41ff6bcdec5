import { useState } from 'react';
import { Text, View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useGuestsById } from '@/hooks/guests/useGuests';
import { countOf, formatCount } from '@/lib/words';

const [FEW_NAMES, MANY_NAMES] = [3, 200];

const REASONS = {
  reminder_limit: `Reached the limit of ${LIMITS.remindersPerDay} reminders today. It lifts at midnight at the venue.`,
  too_long: `Too long for ${LIMITS.smsSegments} segments with their name in it. Shorten the text.`,
  may_have_arrived: 'The last one may already have arrived. You can resend it from Not reached.',
  opted_out: 'Stopped reminders on their card.',
  not_invited: 'Their invitation has not gone out, or it failed.',
  already_invited: 'Already invited. Only a failed invitation can be resent.',
  not_found: 'No longer on this list.',
};

const Reason = ({ reason, names }) => {
  const [shown, setShown] = useState(FEW_NAMES);
  const hidden = names.length - shown;
  return (
    <View className="gap-0.5">
      <Text className="text-sm font-medium text-warn">{REASONS[reason]}</Text>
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
export const SkippedGuests = ({ dayId, skipped, verb = 'will be skipped' }) => {
  const guests = useGuestsById(dayId).data;
  if (skipped.length === 0) return null;
  return (
    <View className="gap-2 rounded-xl bg-warn-soft p-3">
      <View className="flex-row items-center gap-2">
        <Icon name="remove-circle" color="warn" />
        <Text className="flex-1 text-base font-semibold text-warn">
          {countOf(skipped.length, 'guest')} {verb}
        </Text>
      </View>
      {Object.keys(REASONS).map((reason) => {
        const some = skipped.filter((skip) => skip.reason === reason);
        const names = some.flatMap(({ guestId }) => guests?.get(guestId)?.name ?? []);
        return some.length > 0 && <Reason key={reason} reason={reason} names={names} />;
      })}
    </View>
  );
};
