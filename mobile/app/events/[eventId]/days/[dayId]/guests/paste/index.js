import { Text } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { AddChosenButton } from '@/components/imports/AddChosenButton';
import { PartyQuestion } from '@/components/imports/PartyQuestion';
import { PasteColumns } from '@/components/imports/PasteColumns';
import { PastePreview } from '@/components/imports/PastePreview';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextBox } from '@/components/ui/TextField';
import { UnsavedChanges } from '@/components/ui/UnsavedChanges';
import { useLeaveOnceAdded } from '@/hooks/forms/useLeaveOnceAdded';
import { usePastedList } from '@/hooks/imports/usePastedList';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { roleToChoose } from '@/lib/imports/paste-columns';
import { dayPath, goBack } from '@/lib/shell/routes';
import { cardsAndPeople, countOf, formatCount } from '@/lib/words';

const EXAMPLE = 'Asha Mushi, 0712 000 001, 2\nJuma Said, 0754 000 002';
const HINT = 'Copy a sheet with its headings, or a chat. One guest a line: a name, a phone and perhaps the party size.';
const TOO_LONG = `Paste at most ${formatCount(LIMITS.importRows)} lines at a time.`;

const Footer = ({ paste, question, onDone }) => {
  const { ready, faults, added, isAllListed, isDirty, isReading, busy, error, add } = paste;
  if (isAllListed || (added !== null && !isDirty)) {
    return (
      <>
        <Notice tone={isAllListed || added > 0 ? 'good' : 'warn'}>
          {isAllListed
            ? 'Everyone here is on the list already.'
            : `${countOf(added, 'guest')} added. What was left out is still in the box, for you to fix.`}
        </Notice>
        <Button label="Done" onPress={onDone} />
      </>
    );
  }
  const totals = [
    cardsAndPeople(ready.map(({ guest }) => guest)),
    faults.length > 0 && `${formatCount(faults.length)} to fix`,
  ];
  const summary = question ?? (ready.length > 0 && totals.filter(Boolean).join(' · '));
  return (
    <>
      {error && <Notice tone="bad">{error.message}</Notice>}
      {summary && <Text className="text-center text-sm font-semibold text-label">{summary}</Text>}
      <AddChosenButton count={question ? 0 : ready.length} busy={busy || isReading} onPress={add} />
    </>
  );
};

const PasteScreen = () => {
  const { event, day } = useWorkspace();
  const guestList = dayPath(day, 'guests');
  const paste = usePastedList(event, day.id);
  const { text, setText, table, unsure, choose, isTooLong, isDirty, busy } = paste;
  useLeaveOnceAdded(guestList, paste);

  const missing = roleToChoose(table);
  const isAsking = !missing && unsure.length > 0;
  const question = missing
    ? `Tap the column that holds the ${missing}.`
    : isAsking
      ? 'Answer the question above first.'
      : null;
  const footer = <Footer paste={paste} question={question} onDone={() => goBack(guestList)} />;
  return (
    <Screen title="Paste a list" subtitle={day.label} back={guestList} scroll={false} footer={footer}>
      <PastePreview paste={paste} isOpen={Boolean(question)}>
        <TextBox
          label="Guest list"
          hint={text === '' && HINT}
          error={isTooLong && TOO_LONG}
          placeholder={EXAMPLE}
          multiline
          readOnly={busy}
          autoCorrect={false}
          inputClassName="h-32"
          value={text}
          onChangeText={setText}
        />
        {isAsking && <PartyQuestion table={table} unsure={unsure} onChoose={choose} />}
        {table && <PasteColumns table={table} onChoose={choose} />}
      </PastePreview>
      <UnsavedChanges when={isDirty} />
    </Screen>
  );
};

export default PasteScreen;
