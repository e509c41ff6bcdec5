import { Pressable, Text, View } from 'react-native';
import { RolePill } from '@/components/team/RolePill';
import { RoundIcon } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';

export const EventCard = ({ event, current, onPress }) => (
  <Pressable
    role="button"
    onPress={onPress}
    className={`flex-row items-center gap-3 rounded-xl border bg-surface p-gutter active:opacity-70 ${current ? 'border-brand' : 'border-line'}`}
  >
    <View className="self-start">
      <RoundIcon name={event.role === 'scanner' ? 'qr-code' : 'heart'} />
    </View>
    <View className="flex-1 gap-1">
      <Text numberOfLines={3} className="text-lg font-semibold text-heading">
        {event.title}
      </Text>
      {event.hostNames && (
        <Text numberOfLines={2} className="text-sm text-label">
          {event.hostNames}
        </Text>
      )}
      <View className="mt-1 flex-row flex-wrap gap-2">
        <RolePill role={event.role} />
        {current && <Pill label="Current" icon="checkmark" />}
      </View>
    </View>
    <Icon name="chevron-forward" size={18} color="muted" />
  </Pressable>
);
