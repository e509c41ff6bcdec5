import { Image, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { cardImageUri } from '@/lib/events/card-image-uri';

const ARCHES = [
  'h-[340px] w-[560px] bg-heading/30',
  'h-[270px] w-[420px] bg-heading/40',
  'h-[205px] w-[290px] bg-surface/10',
  'h-[155px] w-[180px] bg-surface/15',
];
const LIGHTS = 15;
// Each half of the string hangs from its two ends.
const dropOf = (light) => 8 + 26 * Math.abs(Math.sin((2 * Math.PI * light) / (LIGHTS - 1)));

/** Arches under a string of lights, with `icon` in the doorway. */
const Drawing = ({ icon }) => (
  <View className="absolute inset-0 items-center bg-brand">
    {ARCHES.map((arch) => (
      <View key={arch} className={`absolute bottom-0 rounded-t-full ${arch}`} />
    ))}
    <View className="w-full flex-row justify-between">
      {Array.from({ length: LIGHTS }, (_, light) => (
        <View key={light} className="rounded-full bg-surface/20 p-1" style={{ top: dropOf(light) }}>
          <View className="h-1.5 w-1.5 rounded-full bg-warn-soft" />
        </View>
      ))}
    </View>
    <View className="absolute bottom-0 h-[116px] w-[92px] items-center rounded-t-full bg-blush pt-8">
      <Icon name={icon} size={38} color="brand" />
    </View>
  </View>
);

/** The event's card image, over a drawing that shows until it loads or where there is none. `children` lie on top. */
export const Cover = ({ event, icon = 'heart', className, children }) => (
  <View className={`overflow-hidden ${className}`}>
    <View aria-hidden className="absolute inset-0">
      <Drawing icon={icon} />
      {event.cardImageKey && (
        <Image source={{ uri: cardImageUri(event) }} resizeMode="cover" className="h-full w-full" />
      )}
    </View>
    {children}
  </View>
);
