import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { columnTitle, examplesOf, settled, withRole } from '@/lib/imports/paste-columns';

const quoted = (column) => (column.heading ? `“${column.heading}”` : columnTitle(column).toLowerCase());

/** Asks whether the party size is in one of the `unsure` columns of a pasted `table`. */
export const PartyQuestion = ({ table, unsure, onChoose }) => {
  const [first] = unsure;
  const isOne = unsure.length === 1;
  const answers = isOne
    ? [
        ['Yes, everyone on the card', withRole(table, first.at, 'partySize')],
        ['Yes, besides the guest', withRole(table, first.at, 'plusOnes')],
        ['No, keep it in the notes', settled(table)],
      ]
    : [
        ...unsure.map((column) => [columnTitle(column), withRole(table, column.at, 'partySize')]),
        ['None, keep them in the notes', settled(table)],
      ];
  return (
    <Card icon="help" title={isOne ? `Does ${quoted(first)} count people?` : 'Which column is the party size?'}>
      <Text numberOfLines={4} className="text-sm text-label">
        {unsure.map((column) => `${columnTitle(column)} has ${examplesOf(column)}.`).join('\n')}
      </Text>
      {answers.map(([label, columns], at) => (
        <Button key={at} label={label} variant="secondary" small onPress={() => onChoose(columns)} />
      ))}
    </Card>
  );
};
