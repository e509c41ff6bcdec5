import { AddChosenButton } from '@/components/imports/AddChosenButton';
import { PastePreview } from '@/components/imports/PastePreview';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextBox } from '@/components/ui/TextField';
import { UnsavedChanges } from '@/components/ui/UnsavedChanges';
import { useLeaveOnceAdded } from '@/hooks/forms/useLeaveOnceAdded';
import { usePastedList } from '@/hooks/imports/usePastedList';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { dayPath, goBack } from '@/lib/shell/routes';
import { countOf } from '@/lib/words';

const EXAMPLE = 'Asha Mushi, 0712 000 001, 2\nJuma Said, 0754 000 002';

const PasteScreen = () => {
  const { event, day } = useWorkspace();
  const guestList = dayPath(day, 'guests');
  const paste = usePastedList(event, day.id);
  const { text, setText, ready, leftOut, problem, added, isReading, isDirty, busy, error, add } = paste;
  useLeaveOnceAdded(guestList, paste);

  const action =
    added !== null && !isDirty ? (
      <Button label="Done" onPress={() => goBack(guestList)} />
    ) : (
      <AddChosenButton count={ready.length} busy={busy || isReading} onPress={add} />
    );
  const footer = (
    <>
      {error && <Notice tone="bad">{error.message}</Notice>}
      {added !== null && !isDirty && (
        <Notice tone={added > 0 ? 'good' : 'warn'}>
          {countOf(added, 'guest')} added. What was left out is still in the box, for you to fix.
        </Notice>
      )}
      {action}
    </>
  );
  return (
    <Screen title="Paste a list" subtitle={day.label} back={guestList} footer={footer}>
      <TextBox
        label="Guest list"
        hint="One guest a line: a name, a phone and, if you like, the party size. Copy it from a spreadsheet or a chat."
        error={problem}
        placeholder={EXAMPLE}
        multiline
        readOnly={busy}
        autoCorrect={false}
        inputClassName="h-48"
        value={text}
        onChangeText={setText}
      />
      <PastePreview ready={ready} leftOut={leftOut} />
      <UnsavedChanges when={isDirty} />
    </Screen>
  );
};

export default PasteScreen;
