import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { explain } from '@/lib/language/explain';
import { cardsAndPeople } from '@/lib/words';
import { AddChosenButton } from './AddChosenButton';

/** What the last save did. */
export const savedInWords = ({ added, updated }, t) =>
  updated > 0 ? t('paste.updated', { count: updated }) : t('paste.added', { count: added });

function summaryOf({ sorted: { ready }, columnQuestion, sizeQuestion, toFix }, t) {
  if (columnQuestion?.missing) return t(`paste.tapColumn.${columnQuestion.missing}`);
  if (columnQuestion || (sizeQuestion && ready.length === 0)) return t('paste.answerFirst');
  const cards = ready.map(({ guest }) => ({ partySize: guest.partySize ?? 1 }));
  const parts = [cards.length > 0 && cardsAndPeople(cards, t), toFix > 0 && t('paste.toFix', { count: toFix })];
  return parts.filter(Boolean).join(' · ');
}

/** The totals of a `paste` and what can be saved of it, or Done when that is nothing. */
export const PasteFooter = ({ paste, onDone }) => {
  const { t } = useTranslation();
  const { sorted, columnQuestion, saved, isAllListed, isDirty, isReading, busy, error, add, update } = paste;
  const [toAdd, toUpdate] = [sorted.ready, sorted.differing].map((rows) => (columnQuestion ? 0 : rows.length));
  const summary = summaryOf(paste, t);
  const isDone = isAllListed || (saved && !isDirty);
  return (
    <>
      {error && <Notice tone="bad">{explain(error, t)}</Notice>}
      {saved?.added + saved?.updated > 0 && !error && <Notice tone="good">{savedInWords(saved, t)}</Notice>}
      {isAllListed && !saved && <Notice tone="good">{t('paste.allListed')}</Notice>}
      {Boolean(summary) && <Text className="text-center text-sm font-semibold text-label">{summary}</Text>}
      {isDone && <Button label={t('common.done')} onPress={onDone} />}
      {!isDone && (toAdd > 0 || toUpdate === 0) && (
        <AddChosenButton count={toAdd} busy={busy || isReading} onPress={add} />
      )}
      {!isDone && toUpdate > 0 && (
        <Button
          label={t('paste.update', { count: toUpdate })}
          variant={toAdd > 0 ? 'secondary' : 'primary'}
          busy={busy || isReading}
          onPress={update}
        />
      )}
    </>
  );
};
