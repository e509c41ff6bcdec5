// An ESLint rule: what a user reads belongs in a catalogue, where it has both languages.
const NAMES = /Karibu|English|Kiswahili|SMS|Bearer/g;
const CLASS_NAMES = /(^| )-?[a-z:]+-[\w[]/;
const CAPITALISED = /(^|[^\w/.-])[A-Z][a-z]+([ .,:?!…]|$)/;
const TWO_WORDS = /(^| )([a-z]{2,}|\{\}) [a-z]{2,}([ .,:?!]|$)|(^| )[a-z]{2,} \{\}/;
const WHOLE_SENTENCE = /^([A-Z][a-z']*|\{\}) .*[a-z].* .*[.?]$/s;
const MACHINE_CALLS = /Error$|^(RegExp|console|log|describe|meta)$/;

// A value stands as {}.
const textOf = (node) => (node.quasis ? node.quasis.map(({ value }) => value.cooked).join('{}') : node.value);

const isWords = (text) => CAPITALISED.test(text) || (TWO_WORDS.test(text) && !CLASS_NAMES.test(text));

/** Text that is compared, imported, a key, a style, a log line, a programmer's error or a note in the API's description. */
const isForMachines = (node) =>
  /^(Import|Export.*Declaration|SwitchCase|TaggedTemplate)/.test(node.parent.type) ||
  /^[!=]==$/.test(node.parent.operator) ||
  node.parent.key === node ||
  isInsideMachineText(node.parent);

function isInsideMachineText(node) {
  if (!node || /Function|Statement/.test(node.type)) return false;
  if (node.type === 'JSXAttribute') return /className$/i.test(node.name.name);
  const { name, object, property } = node.callee ?? {};
  const names = [name, object?.name, object?.property?.name, property?.name];
  return names.some((called) => MACHINE_CALLS.test(called)) || isInsideMachineText(node.parent);
}

/** With the option `whole`, only whole sentences count, for code that is full of SQL and of words to be recognised. */
export const noSentences = {
  meta: { schema: [{ enum: ['whole'] }], messages: { sentence: 'Move "{{text}}" to a catalogue.' } },
  create(context) {
    const isSentence = context.options[0] === 'whole' ? (text) => WHOLE_SENTENCE.test(text) : isWords;
    const report = (node, text) => context.report({ node, messageId: 'sentence', data: { text: text.trim() } });
    function check(node) {
      const text = textOf(node);
      if (typeof text === 'string' && isSentence(text.replace(NAMES, 'X')) && !isForMachines(node)) report(node, text);
    }
    return {
      Literal: check,
      TemplateLiteral: check,
      JSXText: (node) => /\p{L}{2}/u.test(node.value.replace(NAMES, '')) && report(node, node.value),
    };
  },
};
