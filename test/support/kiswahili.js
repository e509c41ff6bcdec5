// What is wrong with a screen that should be in Kiswahili.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../../scripts/run.js';

const wordsOf = (text) => text.toLowerCase().match(/[a-z]{2,}/g) ?? [];

const sentencesOf = (words) => (typeof words === 'string' ? [words] : Object.values(words).flatMap(sentencesOf));

const vocabularyOf = (language) =>
  ['mobile', 'rules']
    .map((part) => join(root, part, 'locales', language))
    .flatMap((folder) => readdirSync(folder).map((file) => JSON.parse(readFileSync(join(folder, file), 'utf8'))))
    .flatMap(sentencesOf)
    .flatMap((sentence) => wordsOf(sentence.replace(/\{+[^}]*\}+/g, ' ')));

const CALENDAR = `mon tue wed thu fri sat sun monday tuesday wednesday thursday friday saturday sunday
  january february march april may june july aug august september oct october november dec december`;
const KISWAHILI = new Set(vocabularyOf('sw'));
const ONLY_ENGLISH = new Set([...vocabularyOf('en'), ...wordsOf(CALENDAR)].filter((word) => !KISWAHILI.has(word)));
const KEY_OR_PLACEHOLDER = /\b[a-z]\w+\.[a-z]\w+|\{\{|undefined|NaN/;
const LINK_OR_SMS_PLACEHOLDER = /\S*localhost\S*|\{\w+\}(?!\})/g;

/** In the page: all that is shown or read out, and whatever does not fit. */
function readScreen() {
  const shown = [...document.querySelectorAll('body *')].filter((element) => element.checkVisibility());
  const ownTexts = (element) => [...element.childNodes].filter((node) => node instanceof Text && /\w/.test(node.data));
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const breaksAWord = (node) =>
    [...node.data.matchAll(/(?<![\w/])\p{L}+/gu)].some(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  const isCut = (element) =>
    (element.getBoundingClientRect().right > window.innerWidth + 1 && !scrollsSideways(element)) ||
    element.scrollWidth > element.clientWidth + 1 ||
    (getComputedStyle(element).webkitLineClamp !== 'none' && element.scrollHeight > element.clientHeight + 4) ||
    ownTexts(element).some(breaksAWord);
  const texts = shown.filter((element) => ownTexts(element).length > 0 && !element.matches('textarea'));
  const labels = shown.flatMap((element) =>
    ['aria-label', 'placeholder', 'alt'].map((name) => element.getAttribute(name)),
  );
  return {
    texts: [...texts.flatMap(ownTexts).map(({ data }) => data), ...labels.filter(Boolean)],
    cutOff: texts.filter(isCut).map((element) => element.textContent),
  };
}

function isUntranslated(text) {
  const bare = text.replace(LINK_OR_SMS_PLACEHOLDER, '');
  return KEY_OR_PLACEHOLDER.test(bare) || wordsOf(bare).some((word) => ONLY_ENGLISH.has(word));
}

/** The texts on `page` that hold English or a bare key, and those that are cut off or broken within a word. */
export async function faultsOn(page) {
  const { texts, cutOff } = await page.evaluate(readScreen);
  return { english: [...new Set(texts.filter(isUntranslated))], cutOff };
}
