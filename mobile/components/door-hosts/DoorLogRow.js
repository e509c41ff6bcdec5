import { Text } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { doorTime } from '@/lib/scanner/wording';
import { peopleOf } from '@/lib/words';

const ACTIONS = {
  checked_in: { tone: 'good', icon: 'checkmark', label: 'Checked in' },
  more: { tone: 'good', icon: 'add', label: 'More came' },
  duplicate: { tone: 'warn', icon: 'copy', label: 'Duplicate' },
  refused: { tone: 'bad', icon: 'close', label: 'Refused' },
  undone: { tone: 'neutral', icon: 'arrow-undo', label: 'Undone' },
};

export const DoorLogRow = ({ entry: { name, action, count, at, byName }, place, onPress }) => (
  <ListRow
    title={name}
    subtitle={`${doorTime(at, place)} · ${peopleOf(count)}`}
    right={<Pill {...ACTIONS[action]} />}
    onPress={onPress}
  >
    {Boolean(byName) && (
      <Text numberOfLines={1} className="text-xs text-label">
        By {byName}
      </Text>
    )}
  </ListRow>
);
