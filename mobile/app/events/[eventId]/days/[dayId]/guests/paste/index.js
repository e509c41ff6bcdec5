import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dayName } from '@karibu/rules/spoken-time.js';
import { TellIfOutdated } from '@/components/days/TellGuestsSheet';
import { ColumnQuestion } from '@/components/imports/ColumnQuestion';
import { PasteColumns } from '@/components/imports/PasteColumns';
import { PasteFooter, savedInWords } from '@/components/imports/PasteFooter';
import { PastePreview } from '@/components/imports/PastePreview';
import { SizeQuestion } from '@/components/imports/SizeQuestion';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextBox } from '@/components/ui/TextField';
import { UnsavedChanges } from '@/components/ui/UnsavedChanges';
import { useWorkspace } from '@/hooks/events/useWorkspace';
import { useLeaveOnceSaved } from '@/hooks/imports/useLeaveOnceSaved';
import { usePastedList } from '@/hooks/imports/usePastedList';
import { dayPath, goBack } from '@/lib/shell/routes';
import { languageOf } from '@/lib/words';

const PasteScreen = () => {
  const { t } = useTranslation();
  const { event, day } = useWorkspace();
  const guestList = dayPath(day, 'guests');
  const paste = usePastedList(event, day.id);
  const { text, answers, tables, columnQuestion, sizeQuestion, saved, chooseRoles } = paste;
  const [toldOf, setToldOf] = useState(null);
  const isTelling = saved?.updated > 0 && toldOf !== saved;
  useLeaveOnceSaved(guestList, saved?.isComplete && !isTelling && savedInWords(saved, t));

  const hasAnswered = [...answers.sizes.values()].some((size) => size !== undefined);
  const footer = <PasteFooter paste={paste} onDone={() => goBack(guestList)} />;
  return (
    <Screen
      title={t('paste.title')}
      subtitle={dayName(day, languageOf(t))}
      back={guestList}
      scroll={false}
      footer={footer}
    >
      <PastePreview paste={paste}>
        <TextBox
          label={t('paste.label')}
          hint={text === '' && t('paste.hint')}
          error={paste.refusal}
          placeholder={t('paste.example')}
          multiline
          readOnly={paste.busy}
          autoCorrect={false}
          inputClassName="h-32"
          value={text}
          onChangeText={paste.setText}
        />
        {columnQuestion?.unsure && <ColumnQuestion {...columnQuestion} onChoose={chooseRoles} />}
        {sizeQuestion && !columnQuestion && (
          <SizeQuestion key={sizeQuestion.key} question={sizeQuestion} onAnswer={paste.answerSize} />
        )}
        {tables.map((table) => (
          <PasteColumns key={table.shape} table={table} onChoose={chooseRoles} />
        ))}
        {hasAnswered && <Button label={t('paste.forget')} variant="quiet" small onPress={paste.forgetAnswers} />}
      </PastePreview>
      {isTelling && <TellIfOutdated days={[day]} onDone={() => setToldOf(saved)} />}
      <UnsavedChanges when={paste.isDirty} />
    </Screen>
  );
};

export default PasteScreen;
