import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { inWords } from '@karibu/rules/phrase.js';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SizeChips } from './SizeChips';

/** Asks once about a word for a card that the reading could not use, for all the `rows` that it may be meant for. */
export const SizeQuestion = ({ question, onAnswer }) => {
  const { t } = useTranslation();
  const { message, sizes, rows } = question;
  const [first, last] = [rows[0], rows.at(-1)].map(({ guest }) => guest.name);
  return (
    <Card icon="help" title={t('paste.size.title', { count: rows.length })}>
      <Text className="text-base text-ink">{inWords(message, t)}</Text>
      <Text className="text-sm text-label">{t('paste.size.for', { count: rows.length, first, last })}</Text>
      <SizeChips likely={sizes} onChoose={(size) => onAnswer(question, size)} />
      <Button label={t('paste.size.none')} variant="secondary" small onPress={() => onAnswer(question, null)} />
    </Card>
  );
};
