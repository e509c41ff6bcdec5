import { Text } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { describeEntry } from '@/lib/door-hosts/wording';

const ACTIONS = {
  checked_in: { tone: 'good', icon: 'checkmark', label: 'Checked in' },
  more: { tone: 'good', icon: 'add', label: 'More came' },
  walk_in: { tone: 'info', icon: 'walk', label: 'No card' },
  duplicate: { tone: 'warn', icon: 'copy', label: 'Duplicate' },
  refused: { tone: 'bad', icon: 'close', label: 'Refused' },
  undone: { tone: 'neutral', icon: 'arrow-undo', label: 'Undone' },
};

export const DoorLogRow = ({ entry, place, onPress }) => {
  const { when, outcome, source } = describeEntry(entry, place);
  return (
    <ListRow title={entry.name} subtitle={when} right={<Pill {...ACTIONS[entry.action]} />} onPress={onPress}>
      {Boolean(outcome) && <Text className="text-sm text-ink">{outcome}</Text>}
      {Boolean(source) && <Text className="text-xs text-label">{source}</Text>}
    </ListRow>
  );
};
