import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PLACEHOLDERS } from '@karibu/rules/templates.js';
import { Chip } from '@/components/ui/Chips';
import { TextBox } from '@/components/ui/TextField';
import { insertPlaceholder } from '@/lib/messages/wording';

/** The host's own text, with the placeholders to tap in at the caret. */
export const OwnWordsBox = ({ isThanks, text, error, onChange }) => {
  const { t } = useTranslation();
  const nameOf = (placeholder) => t(`send.placeholders.${placeholder.slice(1, -1)}`);
  const input = useRef(null);
  const selected = useRef({ start: text.length, end: text.length });
  // The caret is steered only just after a tap: keyboards that compose words misbehave under a controlled one.
  const [steered, setSteered] = useState();

  const insert = (placeholder) => {
    // A browser does not report the caret after a paste, but can be asked for it. A phone can only report it.
    const { selectionStart: start = selected.current.start, selectionEnd: end = selected.current.end } = input.current;
    const next = insertPlaceholder(text, { start, end }, placeholder);
    selected.current = { start: next.caret, end: next.caret };
    onChange(next.text);
    setSteered(selected.current);
    input.current.focus();
  };
  const type = (typed) => {
    setSteered(undefined);
    onChange(typed);
  };
  const follow = ({ nativeEvent }) => {
    selected.current = nativeEvent.selection;
    setSteered(undefined);
  };
  return (
    <View className="gap-2">
      <TextBox
        ref={input}
        multiline
        rows={3}
        label={t(isThanks ? 'send.ownThanks' : 'send.ownWords')}
        placeholder={t(isThanks ? 'send.ownThanksHint' : 'send.ownWordsHint')}
        value={text}
        error={error}
        selection={steered}
        onChangeText={type}
        onSelectionChange={follow}
      />
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-1.5">
        {PLACEHOLDERS.map((placeholder) => (
          <Chip
            key={placeholder}
            label={nameOf(placeholder)}
            aria-label={t('send.insert', { detail: nameOf(placeholder) })}
            onPress={() => insert(placeholder)}
          />
        ))}
      </ScrollView>
    </View>
  );
};
