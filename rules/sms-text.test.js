import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { URL } from 'node:url';
import fc from 'fast-check';
import splitSms from 'split-sms';
import { costlyCharacters, measureSms, plainSms, smsRoom } from './sms-text.js';

const SEEDED = { seed: 160, numRuns: 300 };
const cases = JSON.parse(readFileSync(new URL('../test/fixtures/sms-segments.json', import.meta.url), 'utf8'));

for (const { name, text, encoding, units, segments } of cases) {
  test(`measures: ${name}`, () => assert.deepEqual(measureSms(text), { encoding, units, segments }));
}

test('the quick path knows the same alphabet as the real split', () => {
  for (let code = 0; code <= 0x20ff; code += 1) {
    const character = String.fromCharCode(code);
    const { characterSet, bytes } = splitSms.split(character);
    const isGsm = characterSet === splitSms.GSM;
    assert.deepEqual(measureSms(character), {
      encoding: isGsm ? 'gsm' : 'ucs2',
      units: isGsm ? bytes : 1,
      segments: 1,
    });
    assert.deepEqual(costlyCharacters(character), isGsm || character === '\u200d' ? [] : [character]);
  }
});

test('the quick path counts segments as the real split does', () => {
  for (let length = 0; length <= 620; length += 1) {
    const text = 'é'.repeat(length);
    const { segments } = measureSms(text);
    assert.equal(segments, splitSms.split(text).parts.length);
    assert.ok(length <= smsRoom('gsm', segments));
  }
});

for (const [typed, plain] of [
  ['Wanjirũ', 'Wanjiru'],
  ['Ng’ang’a', "Ng'ang'a"],
  ['Ngʼangʼa Ng`ang´a', "Ng'ang'a Ng'ang'a"],
  ['As\u200cha\u00ad\u202c\ufeff\ufe0f', 'Asha'],
  ['Rene\u0301 Müller', 'René Müller'],
  ['Rene\u200b\u0301', 'René'],
  ['François Łukasz Nguyễn', 'Francois Lukasz Nguyen'],
  ['Ọ\u0300ṣun', 'Osun'],
  ['“Karibu” – 4\u00a0pm\u202fsharp…\t€5', '"Karibu" - 4 pm sharp... €5'],
  ['𝐀𝐬𝐡𝐚', 'Asha'],
  ['عائشة Йосиф आशा 민지 🎉 10²', 'عائشة Йосиф आशा 민지 🎉 10²'],
]) {
  test(`folds ${JSON.stringify(typed)}`, () => assert.equal(plainSms(typed), plain));
}

test('emoji keep their joiners, and a stray joiner still goes', () => {
  const emoji = '👰‍♀️ ❤️ 👨🏿‍🤝‍👨🏾 👩🏽‍❤️‍👨🏽 1️⃣ 🇹🇿 🏴󠁧󠁢󠁳󠁣󠁴󠁿 ℹ️';
  assert.equal(plainSms(`Ka\u200dribu’ ${emoji}\u200d`), `Karibu' ${emoji}`);
  assert.deepEqual(costlyCharacters('👰‍♀️'), ['👰', '♀']);
});

test('folding twice changes nothing more, and leaves nothing invisible', () => {
  const tricky = fc.constantFrom(...'aeũé’…\u0301\u0303\u200c\u00a0\t€ß🎉');
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }), fc.string({ unit: tricky }));
  fc.assert(
    fc.property(texts, (text) => {
      const plain = plainSms(text);
      assert.equal(plainSms(plain), plain);
      assert.doesNotMatch(plain, /\p{Cf}/u);
    }),
    SEEDED,
  );
});

test('every accented Latin letter folds into the GSM alphabet', () => {
  for (let code = 0xc0; code <= 0x1eff; code += 1) {
    const letter = String.fromCharCode(code);
    if (/^[A-Za-z]\p{M}+$/u.test(letter.normalize('NFD'))) assert.equal(measureSms(plainSms(letter)).encoding, 'gsm');
  }
});

test('characters of two units fall into the segments that split-sms gives them', () => {
  const run = (wide) => fc.tuple(fc.nat(80), fc.constantFrom(...wide)).map(([count, last]) => 'a'.repeat(count) + last);
  const texts = fc.constantFrom(['€', '[]'], ['🎉', '€', 'ũ']).chain((wide) => fc.array(run(wide), { minLength: 1 }));
  const agrees = (runs) => measureSms(runs.join('')).segments === splitSms.split(runs.join('')).parts.length;
  fc.assert(fc.property(texts, agrees), { seed: 20270106, numRuns: 2000 });
});
