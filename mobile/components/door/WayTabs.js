import { View } from 'react-native';
import { BarTab } from '@/components/ui/BarTab';

const WAYS = [
  { way: 'camera', label: 'Scan', icon: 'scan' },
  { way: 'code', label: 'Door code', icon: 'keypad' },
  { way: 'name', label: 'Name', icon: 'search' },
];

/** The three ways to find a guest. */
export const WayTabs = ({ value, onChange }) => (
  <View className={value === 'camera' ? 'bg-ink' : 'bg-ground'}>
    <View
      role="tablist"
      aria-label="Find a guest by"
      className="flex-row rounded-t-[15px] border-x border-t border-hairline bg-surface"
    >
      {WAYS.map(({ way, ...tab }) => (
        <BarTab key={way} {...tab} chosen={way === value} className="flex-1" onPress={() => onChange(way)} />
      ))}
    </View>
  </View>
);
