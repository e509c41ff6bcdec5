import { useEffect, useRef, useState } from 'react';
import { DOOR_CODE_LENGTH, readDoorCode } from '@karibu/rules/scan-verdict.js';

/**
 * A door code being typed → the props of `CodeBox` (`box`) and of `Keypad` (`keys`), and `clear`.
 * The last digit looks the guest up at `desk`, and leaves the box empty for the next.
 */
export function useCodeEntry(desk, card, isOpen) {
  const input = useRef();
  const [digits, setDigits] = useState('');
  const [isMistyped, setMistyped] = useState(false);
  // A tap on the result card takes the focus away.
  useEffect(() => void (isOpen && input.current.focus()), [isOpen, card?.kind]);

  function change(typed) {
    input.current.focus();
    if (!desk.makeWay()) return;
    const code = typed.trim() === '' ? '' : readDoorCode(typed);
    const isCode = code?.length <= DOOR_CODE_LENGTH;
    setMistyped(!isCode);
    if (!isCode) return;
    setDigits(code.length < DOOR_CODE_LENGTH ? code : '');
    if (code.length === DOOR_CODE_LENGTH) desk.enterCode(code);
  }

  return {
    box: { ref: input, digits, isMistyped, isCovered: Boolean(card), onChange: change },
    keys: {
      onDigit: (digit) => change(digits + digit),
      onDelete: () => change(digits.slice(0, -1)),
      onClear: () => change(''),
    },
    clear() {
      setDigits('');
      setMistyped(false);
    },
  };
}
