import { useEffect } from 'react';
import { PastePreview } from '@/components/imports/PastePreview';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextBox } from '@/components/ui/TextField';
import { toast } from '@/components/ui/Toast';
import { UnsavedChanges } from '@/components/ui/UnsavedChanges';
import { usePastedList } from '@/hooks/usePastedList';
import { useWorkspace } from '@/hooks/useWorkspace';
import { dayPath, goBack } from '@/lib/routes';
import { countOf } from '@/lib/words';

const EXAMPLE = 'Asha Mushi, 0712 000 001, 2\nJuma Said, 0754 000 002';

const PasteScreen = () => {
  const { event, day } = useWorkspace();
  const guestList = dayPath(day, 'guests');
  const { text, setText, ready, leftOut, problem, added, isComplete, isDirty, busy, error, add } = usePastedList(
    event,
    day.id,
  );
  useEffect(() => {
    if (!isComplete) return;
    goBack(guestList);
    toast(`${countOf(added, 'guest')} added`);
  }, [isComplete, added, guestList]);

  const action =
    added !== null && !isDirty ? (
      <Button label="Done" onPress={() => goBack(guestList)} />
    ) : (
      <Button
        label={ready.length > 0 ? `Add ${countOf(ready.length, 'guest')}` : 'Add guests'}
        disabled={ready.length === 0}
        busy={busy}
        onPress={add}
      />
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
