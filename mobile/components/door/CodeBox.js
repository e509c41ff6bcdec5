import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DOOR_CODE_LENGTH } from '@karibu/rules/scan-verdict.js';
import { TextBox } from '@/components/ui/TextField';

export const BLANKS = '•'.repeat(DOOR_CODE_LENGTH);

/** The digits typed so far. It raises no keyboard, but keeps the focus for a hardware one, or for pasting. */
export const CodeBox = ({ ref, digits, isMistyped, isCovered, onChange }) => {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="always" contentContainerClassName="grow justify-center px-gutter py-1">
      <TextBox
        ref={ref}
        label={t('door.ways.code')}
        hint={t('door.code.hint')}
        error={isMistyped ? t('door.code.mistyped') : undefined}
        placeholder={BLANKS}
        value={digits}
        onChangeText={onChange}
        autoComplete="off"
        inputMode="none"
        submitBehavior="submit"
        style={{ fontSize: 36, letterSpacing: 10 }}
        className={isCovered ? 'opacity-0' : ''}
        inputClassName="text-center font-bold"
      />
    </ScrollView>
  );
};
