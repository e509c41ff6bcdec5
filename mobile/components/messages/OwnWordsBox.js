import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { PLACEHOLDERS } from '@karibu/rules/templates.js';
import { Chip } from '@/components/ui/Chips';
import { TextBox } from '@/components/ui/TextField';
import { insertPlaceholder } from '@/lib/messages/wording';

const NAMES = { '{link}': 'card link', '{code}': 'door code' };
const nameOf = (placeholder) => NAMES[placeholder] ?? placeholder.slice(1, -1);

/** The host's own text, with the placeholders to tap in at the caret. */
export const OwnWordsBox = ({ text, error, onChange }) => {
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
        label="Your message"
        placeholder="Tap a detail below to put it in. The card link and door code are added for you."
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
            aria-label={`Insert ${nameOf(placeholder)}`}
            onPress={() => insert(placeholder)}
          />
        ))}
      </ScrollView>
    </View>
  );
};
