import { Text } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { describeLine, resultOf } from '@/lib/door-hosts/door-log';

const RESULTS = {
  checked_in: { tone: 'good', icon: 'checkmark' },
  more: { tone: 'good', icon: 'add' },
  walk_in: { tone: 'info', icon: 'walk' },
  extra: { tone: 'warn', icon: 'copy' },
  old_card: { tone: 'warn', icon: 'copy' },
  turned_away: { tone: 'bad', icon: 'close' },
  undone: { tone: 'neutral', icon: 'arrow-undo' },
};

export const DoorLogRow = ({ line, wording, onPress }) => {
  const { when, outcome, source } = describeLine(line, wording);
  const result = resultOf(line);
  const pill = <Pill {...RESULTS[result]} label={wording.t(`doorHosts.log.results.${result}`)} />;
  return (
    <ListRow title={line.name} subtitle={when} right={pill} onPress={onPress}>
      {Boolean(outcome) && <Text className="text-sm text-ink">{outcome}</Text>}
      {Boolean(source) && <Text className="text-xs text-label">{source}</Text>}
    </ListRow>
  );
};
