import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useBacklog, useDoor } from '@/hooks/door/useDoor';
import { describeNotice } from '@/lib/scanner/wording';
import { countOf } from '@/lib/words';

const DoorNotice = ({ notice, lines }) => {
  const door = useDoor();
  return (
    <View className="flex-row items-center gap-2.5 bg-warn-soft py-1.5 pl-gutter pr-1">
      <Icon name="warning" color="warn" />
      <View className="flex-1">
        <Text numberOfLines={lines} className="text-sm font-bold text-warn">
          {notice.name}
        </Text>
        <Text className="text-xs text-warn">{describeNotice(notice, door.now())}</Text>
      </View>
      <IconButton
        icon="close"
        color="warn"
        label={`Dismiss the notice about ${notice.name}`}
        onPress={() => door.dismiss(notice.id)}
      />
    </View>
  );
};

const Several = ({ notices }) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-12 flex-row items-center gap-2.5 bg-warn-soft px-gutter py-1.5 active:opacity-70"
      >
        <Icon name="warning" color="warn" />
        <View className="flex-1">
          <Text className="text-sm font-bold text-warn">{countOf(notices.length, 'check-in')} to look at</Text>
          <Text numberOfLines={1} className="text-xs text-warn">
            {notices.map(({ name }) => name).join(', ')}
          </Text>
        </View>
        <Icon name="chevron-forward" color="warn" />
      </Pressable>
      <Sheet open={open} title="Check-ins to look at" onClose={() => setOpen(false)}>
        <View className="gap-0.5 overflow-hidden rounded-xl">
          {notices.map((notice) => (
            <DoorNotice key={notice.id} notice={notice} />
          ))}
        </View>
      </Sheet>
    </>
  );
};

/** Check-ins that the server did not take. However many there are, they take one row from the screen. */
export const DoorNotices = () => {
  const { notices } = useBacklog();
  return (
    <View aria-live="polite">
      {notices.length === 1 && <DoorNotice notice={notices[0]} lines={1} />}
      {notices.length > 1 && <Several notices={notices} />}
    </View>
  );
};
