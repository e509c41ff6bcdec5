import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

const MARKS = {
  planned: { icon: 'alarm', color: 'heading', look: 'border-petal bg-blush' },
  start: { color: 'surface', look: 'border-brand bg-brand' },
  notSent: { icon: 'remove', color: 'label', look: 'border-line bg-neutral-soft' },
  sent: { icon: 'checkmark', color: 'label', look: 'border-line bg-neutral-soft' },
};

/** A stop on the timeline's rail. `mark` is a key of `MARKS`, and the rail goes on unless it `isLast`. */
export const TimelineStop = ({ mark, icon = MARKS[mark].icon, isLast, children }) => (
  <View className="flex-row gap-2.5">
    <View className="items-center">
      <View className={`mt-2 h-7 w-7 items-center justify-center rounded-full border ${MARKS[mark].look}`}>
        <Icon name={icon} size={15} color={MARKS[mark].color} />
      </View>
      {!isLast && <View className="-mb-2 w-0.5 flex-1 bg-hairline" />}
    </View>
    <View className={`flex-1 ${isLast ? '' : 'pb-2.5'}`}>{children}</View>
  </View>
);
