import { useState } from 'react';
import { Keyboard } from 'react-native';
import { DOOR_CODE_LENGTH, readDoorCode } from '@karibu/rules/scan-verdict.js';
import { ScrollBody } from '@/components/ui/Screen';
import { TextBox } from '@/components/ui/TextField';

const NOT_A_CODE = `A door code is ${DOOR_CODE_LENGTH} digits.`;

/** The last digit looks the guest up, and leaves the box empty for the next. */
export const CodePanel = ({ onCode, onStart }) => {
  const [text, setText] = useState('');
  const isMistyped = text.trim() !== '' && !(readDoorCode(text)?.length < DOOR_CODE_LENGTH);

  function change(typed) {
    const code = readDoorCode(typed);
    const isWhole = code?.length === DOOR_CODE_LENGTH;
    setText(isWhole ? '' : typed);
    if (!isWhole) return onStart();
    Keyboard.dismiss();
    onCode(code);
  }

  return (
    <ScrollBody>
      <TextBox
        label="Door code"
        hint={`The ${DOOR_CODE_LENGTH} digits in the guest's SMS, or under their QR code.`}
        error={isMistyped ? NOT_A_CODE : undefined}
        value={text}
        onChangeText={change}
        onFocus={onStart}
        autoFocus
        autoComplete="off"
        inputMode="numeric"
        style={{ fontSize: 32, letterSpacing: 8 }}
        inputClassName="text-center font-bold"
      />
    </ScrollBody>
  );
};
