import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { NoNeedToTellButton } from './NoNeedToTellButton';

/**
 * Says that guests lack a change: those of `guestIds`, or all of the day's who do. `notes` are further sentences, and
 * `action` is the props of the button that deals with it.
 */
export const OutdatedNotice = ({ dayId, guestIds, title, notes = [], action }) => (
  <View role="group" aria-label={title} className="gap-2 rounded-xl bg-warn-soft px-3 pb-1 pt-3">
    <View className="flex-row gap-2">
      <Icon name="warning" color="warn" />
      <View className="flex-1 gap-0.5">
        <Text className="text-base font-semibold text-warn">{title}</Text>
        {notes.length > 0 && <Text className="text-sm text-ink">{notes.join(' ')}</Text>}
      </View>
    </View>
    <View className="flex-row flex-wrap gap-x-1 pb-2">
      {action && <Button small className="grow" {...action} />}
      <NoNeedToTellButton dayId={dayId} guestIds={guestIds} />
    </View>
  </View>
);
