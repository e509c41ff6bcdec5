import { useEffect, useRef, useState } from 'react';
import { DOOR_CODE_LENGTH, readDoorCode } from '@karibu/rules/scan-verdict.js';
import { useIsNew } from './useIsNew';

// One digit typed over a result card, with no second after this long, was a slip.
const STRAY_AFTER_MS = 3_000;

/**
 * A door code being typed → its `digits`, the props of `CodeBox` (`box`) and of `Keypad` (`keys`), and `clear`.
 * The last digit looks the guest up at `desk`, and leaves the box empty for the next.
 */
export function useCodeEntry({ desk, card, role, isOpen }) {
  const input = useRef();
  const [digits, setDigits] = useState('');
  const [isMistyped, setMistyped] = useState(false);
  const isVerdictNew = useIsNew(card && `${card.turn} ${card.kind === 'checking'}`);
  // A tap on the result card takes the focus away.
  useEffect(() => void (isOpen && input.current.focus()), [isOpen, card?.kind, card?.turn]);

  const mayBeStray = Boolean(card) && digits.length === 1;
  useEffect(() => {
    if (!mayBeStray) return;
    const timer = setTimeout(() => setDigits(''), STRAY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [mayBeStray]);

  function change(typed) {
    input.current.focus();
    const code = typed.trim() === '' ? '' : readDoorCode(typed);
    const isCode = code?.length <= DOOR_CODE_LENGTH;
    // It takes a second digit to put a finished card away, so a stray one leaves the verdict up.
    if (!isCode || code.length > 1) desk.makeWay(role);
    setMistyped(!isCode);
    if (!isCode) return;
    setDigits(code.length < DOOR_CODE_LENGTH ? code : '');
    if (code.length === DOOR_CODE_LENGTH) desk.enterCode(code, role);
  }

  return {
    digits,
    box: { ref: input, digits, isMistyped, isCovered: Boolean(card), onChange: change },
    keys: {
      isResting: isVerdictNew,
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
