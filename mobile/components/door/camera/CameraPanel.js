import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useDecoder } from '@/hooks/door/useDecoder';
import { QrCamera } from './QrCamera';

const CORNERS = [
  'left-0 top-0 rounded-tl-3xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-3xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-3xl border-b-4 border-r-4',
];

const Viewfinder = () => {
  const { t } = useTranslation();
  const hint = t(useDecoder() ? 'door.camera.point' : 'door.status.gettingScanner');
  return (
    <View className="flex-1 items-center justify-center gap-5 px-gutter">
      <View aria-hidden className="h-52 w-52">
        {CORNERS.map((corner) => (
          <View key={corner} className={`absolute h-12 w-12 border-surface ${corner}`} />
        ))}
      </View>
      <View className="rounded-full bg-ink px-4 py-2">
        <Text className="text-center text-sm font-medium text-surface">{hint}</Text>
      </View>
    </View>
  );
};

/** The other props are `QrCamera`'s. */
export const CameraPanel = ({ isShown, isDimmed, ...camera }) => (
  <View className={isShown ? 'flex-1 bg-ink' : 'hidden'}>
    <QrCamera {...camera}>{isDimmed ? <View className="flex-1 bg-black/50" /> : <Viewfinder />}</QrCamera>
  </View>
);
