import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarTab } from '@/components/ui/BarTab';

const WAYS = [
  { way: 'camera', label: 'door.ways.camera', icon: 'scan' },
  { way: 'code', label: 'door.ways.codeTab', icon: 'keypad' },
  { way: 'name', label: 'door.ways.name', icon: 'search' },
];

/** The three ways to find a guest. */
export const WayTabs = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <View className={value === 'camera' ? 'bg-ink' : 'bg-ground'}>
      <View
        role="tablist"
        aria-label={t('door.ways.label')}
        className="flex-row rounded-t-[15px] border-x border-t border-hairline bg-surface"
      >
        {WAYS.map(({ way, label, icon }) => (
          <BarTab
            key={way}
            label={t(label)}
            icon={icon}
            chosen={way === value}
            className="flex-1"
            onPress={() => onChange(way)}
          />
        ))}
      </View>
    </View>
  );
};
