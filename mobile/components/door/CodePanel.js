import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DOOR_CODE_LENGTH, readDoorCode } from '@karibu/rules/scan-verdict.js';
import { TextBox } from '@/components/ui/TextField';
import { Keypad } from './Keypad';

const BLANKS = '•'.repeat(DOOR_CODE_LENGTH);

/**
 * The last digit looks the guest up, and leaves the box empty for the next. The result, `children`, lies over the box
 * and never over the keys. The box raises no keyboard, but keeps the focus for a hardware one, or for pasting.
 */
export const CodePanel = ({ desk, card, isCompact, children }) => {
  const { t } = useTranslation();
  const box = useRef();
  const [digits, setDigits] = useState('');
  const [isMistyped, setMistyped] = useState(false);
  // A tap on the result card takes the focus away.
  useEffect(() => box.current.focus(), [card?.kind]);

  function change(typed) {
    box.current.focus();
    if (!desk.makeWay()) return;
    const code = typed.trim() === '' ? '' : readDoorCode(typed);
    const isCode = code?.length <= DOOR_CODE_LENGTH;
    setMistyped(!isCode);
    if (!isCode) return;
    setDigits(code.length < DOOR_CODE_LENGTH ? code : '');
    if (code.length === DOOR_CODE_LENGTH) desk.enterCode(code);
  }

  return (
    <>
      <View className="flex-1 justify-center p-gutter">
        <TextBox
          ref={box}
          label={t('door.ways.code')}
          hint={t('door.code.hint')}
          error={isMistyped ? t('door.code.mistyped') : undefined}
          placeholder={BLANKS}
          value={digits}
          onChangeText={change}
          autoComplete="off"
          inputMode="none"
          submitBehavior="submit"
          style={{ fontSize: 36, letterSpacing: 10 }}
          className={card ? 'opacity-0' : ''}
          inputClassName="text-center font-bold"
        />
        {children}
      </View>
      <Keypad
        isCompact={isCompact}
        onDigit={(digit) => change(digits + digit)}
        onDelete={() => change(digits.slice(0, -1))}
        onClear={() => change('')}
      />
    </>
  );
};
