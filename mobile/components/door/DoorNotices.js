import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { useBacklog, useDoor } from '@/hooks/door/useDoor';
import { useWording } from '@/hooks/door/useWording';
import { describeNotice } from '@/lib/scanner/wording';

// Below this height, a notice in full would leave the door code's box no room.
const ROOM_FOR_REASON = 700;

const DoorNotice = ({ notice, lines }) => {
  const door = useDoor();
  const wording = useWording();
  return (
    <View className="flex-row items-center gap-2.5 bg-warn-soft py-1.5 pl-gutter pr-1">
      <Icon name="warning" color="warn" />
      <View className="flex-1">
        <Text numberOfLines={lines} className="text-sm font-bold text-warn">
          {notice.name}
        </Text>
        <Text className="text-xs text-warn">{describeNotice(notice, wording)}</Text>
      </View>
      <IconButton
        icon="close"
        color="warn"
        label={wording.t('door.notices.dismiss', { name: notice.name })}
        onPress={() => door.dismiss(notice.id)}
      />
    </View>
  );
};

const Folded = ({ notices }) => {
  const { t } = useTranslation();
  const door = useDoor();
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
          <Text className="text-sm font-bold text-warn">{t('door.notices.toLookAt', { count: notices.length })}</Text>
          <Text numberOfLines={1} className="text-xs text-warn">
            {notices.map(({ name }) => name).join(', ')}
          </Text>
        </View>
        <Icon name="chevron-forward" color="warn" />
      </Pressable>
      <Sheet open={open} title={t('door.notices.title')} onClose={() => setOpen(false)}>
        <Button
          label={t('door.notices.dismissAll')}
          icon="checkmark-done"
          variant="secondary"
          onPress={door.dismissAll}
        />
        <View className="gap-0.5 overflow-hidden rounded-xl">
          {notices.map((notice) => (
            <DoorNotice key={notice.id} notice={notice} />
          ))}
        </View>
      </Sheet>
    </>
  );
};

/** Check-ins that the server did not take whole. However many there are, they take one row from the screen. */
export const DoorNotices = () => {
  const { notices } = useBacklog();
  const { height } = useWindowDimensions();
  const isFolded = notices.length > (height < ROOM_FOR_REASON ? 0 : 1);
  return (
    <View aria-live="polite">
      {isFolded ? <Folded notices={notices} /> : notices[0] && <DoorNotice notice={notices[0]} lines={1} />}
    </View>
  );
};
