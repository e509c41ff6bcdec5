import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { countInCell } from '@karibu/rules/paste/party.js';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { columnTitle, examplesOf } from '@/lib/imports/paste-columns';

const MOST_OFFERED = 6;

const isTicked = ({ samples }) => samples.every((cell) => countInCell(cell) <= 1);

/** → `[label, {at: role}]` for each answer that makes sense of the `unsure` columns. */
function answersFor(unsure, t) {
  const [first, second] = unsure;
  const notes = Object.fromEntries(unsure.map(({ at }) => [at, 'notes']));
  if (!second) {
    return [
      [t('paste.column.everyone'), { [first.at]: 'partySize' }],
      [t('paste.column.besides'), { [first.at]: 'plusOnes' }],
      isTicked(first) && [t('paste.column.double'), { [first.at]: 'double' }],
      [t('paste.column.no'), notes],
    ];
  }
  const [single, double] = unsure.map((column) => columnTitle(column, t));
  const isPair = unsure.length === 2 && unsure.every(isTicked);
  return [
    isPair && [t('paste.column.pair', { single, double }), { [first.at]: 'single', [second.at]: 'double' }],
    ...unsure.slice(0, MOST_OFFERED).map((column) => [columnTitle(column, t), { [column.at]: 'partySize' }]),
    [t('paste.column.none'), notes],
  ];
}

/** Asks whether the party size is in one of the `unsure` columns of a pasted `table`. */
export const ColumnQuestion = ({ table, unsure, onChoose }) => {
  const { t } = useTranslation();
  const has = (column) => t('paste.column.has', { column: columnTitle(column, t), examples: examplesOf(column) });
  return (
    <Card icon="help" title={t('paste.column.title', { count: unsure.length, column: columnTitle(unsure[0], t) })}>
      <Text className="text-sm text-label">{unsure.slice(0, MOST_OFFERED).map(has).join('\n')}</Text>
      {answersFor(unsure, t)
        .filter(Boolean)
        .map(([label, roles], at) => (
          <Button key={at} label={label} variant="secondary" small onPress={() => onChoose(table, roles)} />
        ))}
    </Card>
  );
};
