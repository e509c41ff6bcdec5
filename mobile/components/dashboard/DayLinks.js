import { router } from 'expo-router';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { dayPath, eventPath } from '@/lib/shell/routes';

const Shortcut = ({ label, icon, href }) => (
  <Pressable
    role="button"
    onPress={() => router.push(href)}
    className="flex-1 items-center gap-1 rounded-xl border border-line bg-surface py-2.5 active:opacity-70"
  >
    <Icon name={icon} size={24} color="heading" />
    <Text className="text-center text-sm font-semibold text-heading">{label}</Text>
  </Pressable>
);

const LinkRow = ({ href, ...row }) => <ListRow {...row} onPress={() => router.push(href)} />;

/** Where hosts go most, in reach without scrolling. */
export const DayShortcuts = ({ day }) => (
  <View className="flex-row gap-2.5">
    <Shortcut label="Guests" icon="people-outline" href={dayPath(day, 'guests')} />
    <Shortcut label="Invitations" icon="paper-plane-outline" href={dayPath(day, 'invitations')} />
    <Shortcut label="Scanner" icon="qr-code-outline" href={dayPath(day, 'door')} />
  </View>
);

export const DayLinks = ({ day }) => (
  <RowGroup>
    <LinkRow title="Contributions" icon="gift-outline" href={dayPath(day, 'contributions')} />
    <LinkRow title="Door log" icon="list-outline" href={dayPath(day, 'door-log')} />
    <LinkRow title="Team" icon="shield-checkmark-outline" href={eventPath(day.eventId, 'team')} />
    <LinkRow title="Edit event" icon="create-outline" href={eventPath(day.eventId, 'edit')} />
  </RowGroup>
);
