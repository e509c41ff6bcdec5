import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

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
      {WAYS.map(({ way, label, icon }) => {
        const chosen = way === value;
        return (
          <Pressable
            key={way}
            role="tab"
            aria-label={label}
            aria-selected={chosen}
            onPress={() => onChange(way)}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-60"
          >
            <Icon name={chosen ? icon : `${icon}-outline`} size={24} color={chosen ? 'tab' : 'muted'} />
            <Text className={`text-xs ${chosen ? 'font-bold text-tab' : 'font-medium text-muted'}`}>{label}</Text>
          </Pressable>
        );
      })}
    </View>
  </View>
);
