import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';
import { hasNotOpened } from '@karibu/rules/audiences.js';
import { formatPhone } from '@karibu/rules/phone.js';
import { DeliveryPill } from '@/components/messages/DeliveryPill';
import { CheckMark } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { onOneLine, peopleOf } from '@/lib/words';

const arrival = ({ checkedInCount, partySize }) =>
  checkedInCount < partySize ? `${checkedInCount} of ${partySize} in` : 'Checked in';

const NOT_REACHED = { label: 'Not reached', icon: 'warning', color: 'bad', className: 'font-semibold text-bad' };
const REACHED = { label: 'Reached another way', icon: 'checkmark-circle', color: 'good', className: 'text-good' };
const NOT_OPENED = { label: 'Card not opened', icon: 'eye-off-outline' };
const NOT_COMING = { label: 'Cannot come', icon: 'close-circle', color: 'ink', className: 'font-semibold text-ink' };

const marksOf = (guest) =>
  [
    guest.notComingAt && NOT_COMING,
    guest.notReached ? NOT_REACHED : guest.reached && guest.inviteStatus === 'failed' && REACHED,
    hasNotOpened(guest) && !guest.checkedInAt && NOT_OPENED,
  ].filter(Boolean);

const Mark = ({ label, icon, color = 'label', className = 'text-label' }) => (
  <View className="flex-row items-center gap-1">
    <Icon name={icon} size={14} color={color} />
    <Text className={`text-xs ${className}`}>{label}</Text>
  </View>
);

/** A button, or a checkbox while `selected` is true or false. */
const Row = ({ guest, selected, showsNotes, onPress }) => (
  <Pressable
    role={selected === undefined ? 'button' : 'checkbox'}
    aria-checked={selected}
    onPress={() => onPress(guest)}
    className={`flex-row items-center gap-3 border-b border-hairline px-gutter py-2.5 active:bg-neutral-soft ${selected ? 'bg-blush' : 'bg-surface'}`}
  >
    {selected !== undefined && <CheckMark checked={selected} />}
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {/* A wide pill goes under the name, where it would otherwise break the number. */}
      <View className="grow basis-32 gap-0.5">
        <Text numberOfLines={2} className="text-base font-medium text-ink">
          {guest.name}
        </Text>
        <View className="flex-row flex-wrap gap-x-3">
          <Text className="text-sm text-label">{formatPhone(guest.phone)}</Text>
          <Text className="text-sm text-label">{peopleOf(guest.partySize)}</Text>
        </View>
        <View className="flex-row flex-wrap gap-x-3">
          {marksOf(guest).map((mark) => (
            <Mark key={mark.label} {...mark} />
          ))}
        </View>
        {showsNotes && guest.notes !== '' && (
          <Text numberOfLines={2} className="text-xs text-label">
            {onOneLine(guest.notes)}
          </Text>
        )}
      </View>
      <View className="items-end gap-1">
        <View>
          <DeliveryPill status={guest.inviteStatus} errorCode={guest.inviteErrorCode} />
        </View>
        {guest.checkedInAt && (
          <View>
            <Pill tone="info" icon="enter" label={arrival(guest)} />
          </View>
        )}
      </View>
    </View>
  </Pressable>
);

export const GuestRow = memo(Row);
