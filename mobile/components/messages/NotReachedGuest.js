import { Pressable, Text, View } from 'react-native';
import { formatPhone } from '@karibu/rules/phone.js';
import { Icon } from '@/components/ui/Icon';
import { reasonFor, REMEDY_NAMES } from '@/lib/messages/not-reached';

/** One guest of Not reached, with every way to put it right. */
export const NotReachedGuest = ({ row, online, byHand, onFix, onRemedy }) => {
  const { guestId: id, name, phone, remedy } = row;
  const guest = { ...row, id };
  const action = (label, icon, enabled, onPress, place = 'grow') => (
    <Pressable
      role="button"
      aria-label={`${label}: ${name}`}
      disabled={!enabled}
      onPress={onPress}
      className={`min-h-14 items-center justify-center gap-0.5 px-1 active:bg-blush ${place} ${enabled ? '' : 'opacity-40'}`}
    >
      <Icon name={icon} color="heading" />
      <Text className="text-center text-xs font-semibold text-heading">{label}</Text>
    </Pressable>
  );
  return (
    <View className="mx-gutter mb-2.5 overflow-hidden rounded-xl border border-line bg-surface">
      <View className="flex-row">
        <View className="flex-1 gap-0.5 py-3 pl-gutter">
          <Text numberOfLines={2} className="text-base font-semibold text-ink">
            {name}
          </Text>
          <Text className="text-sm text-label">{formatPhone(phone)}</Text>
          <Text className={`text-sm font-medium ${row.trouble === 'failed' ? 'text-bad' : 'text-warn'}`}>
            {reasonFor(row)}
          </Text>
        </View>
        {action('Mark as reached', 'checkmark-circle-outline', online, () => byHand.mark(guest), 'w-20')}
      </View>
      <View className="flex-row flex-wrap border-t border-hairline">
        {action('Fix number', 'create-outline', online, () => onFix(row))}
        {action(REMEDY_NAMES[remedy ?? 'resend'], 'refresh', online && remedy, () => onRemedy(row, [id], name))}
        {action('Call', 'call-outline', true, () => byHand.call(guest))}
        {action('Share card', 'share-social-outline', true, () => byHand.share(guest))}
      </View>
    </View>
  );
};
