import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { english } from '../server/language.js';
import { DAY_LABELS } from './day-types.js';
import { inWords } from './phrase.js';
import { measureSms } from './sms-text.js';
import {
  charactersOver,
  createRenderer,
  missingDetails,
  PLACEHOLDERS,
  unknownPlaceholders,
  wordingProblem,
} from './templates.js';

const EVENT = { hostNames: 'Asha & Juma', timeZone: 'Africa/Dar_es_Salaam' };
const DAY = { type: 'wedding', label: 'Wedding', startsAt: '2027-06-12T13:30:00Z', venue: 'Mlimani Hall' };
const [LINK, CODE] = ['https://karibu.example.tz/c/k3x9p2m7q4ab', '048213'];

const render = ({
  templateId = 'custom',
  text,
  language = 'en',
  event,
  day,
  name = 'Neema',
  partySize = 2,
  now,
  ...guest
}) =>
  createRenderer({ templateId, text, language, event: { ...EVENT, ...event }, day: { ...DAY, ...day }, now })({
    name,
    partySize,
    link: LINK,
    code: CODE,
    ...guest,
  });

function problemOf(wording, day, now) {
  const problem = wordingProblem(wording, { day: { ...DAY, ...day }, event: EVENT, now });
  return problem && { ...problem, message: inWords(problem.message, english) };
}

const IN_ENGLISH = `Wedding of Asha & Juma, Sat 12 Jun at 16:30, Mlimani Hall. Door code ${CODE} ${LINK}`;
const IN_SWAHILI = `Harusi ya Asha & Juma, Jumamosi 12 Jun, saa 10:30 jioni, Mlimani Hall. Namba ya mlangoni ${CODE} ${LINK}`;

for (const [templateId, language, body] of [
  ['invite', 'en', `Dear Neema, you are invited to the ${IN_ENGLISH.replace('Door', 'Admits 2. Door')}`],
  ['reminder', 'en', `Reminder: ${IN_ENGLISH}`],
  ['update', 'en', `Change of plan: ${IN_ENGLISH}`],
  ['invite', 'sw', `Mpendwa Neema, unaalikwa kwenye ${IN_SWAHILI.replace('Namba', 'Kadi ya watu 2. Namba')}`],
  ['reminder', 'sw', `Kumbusho: ${IN_SWAHILI}`],
  ['update', 'sw', `Mabadiliko: ${IN_SWAHILI}`],
]) {
  test(`the ${templateId} template in ${language}`, () => assert.equal(render({ templateId, language }).body, body));
}

test('the reminder is one segment on every date, at the longest time, for every named type of day', () => {
  assert.equal(LINK.length, 40);
  const event = { hostNames: 'H'.repeat(20) };
  for (const language of ['en', 'sw']) {
    for (const [type, label] of Object.entries(DAY_LABELS)) {
      for (let date = 1; date <= 365; date += 1) {
        const startsAt = new Date(Date.UTC(2027, 0, date, 3, 30)).toISOString();
        const day = { type, label, startsAt, venue: 'V'.repeat(20) };
        for (const templateId of ['reminder', 'ask']) {
          const { body, segments } = render({ templateId, language, event, day, name: 'N'.repeat(100), now: startsAt });
          assert.equal(segments, 1, body);
        }
      }
    }
  }
});

test('built-in templates leave out what the day lacks', () => {
  const reminder = (day) => render({ templateId: 'reminder', day }).body.replace(`. Door code ${CODE} ${LINK}`, '');
  assert.equal(reminder({ startsAt: null }), 'Reminder: Wedding of Asha & Juma, Mlimani Hall');
  assert.equal(reminder({ venue: '' }), 'Reminder: Wedding of Asha & Juma, Sat 12 Jun at 16:30');
  assert.equal(reminder({ startsAt: null, venue: '' }), 'Reminder: Wedding of Asha & Juma');
  assert.deepEqual(missingDetails({ startsAt: null, venue: '' }), ['date', 'venue']);
  assert.deepEqual(missingDetails(DAY), []);
});

test("the host's own label is not bent into the sentence", () => {
  const { body } = render({ templateId: 'invite', language: 'sw', day: { type: 'other', label: 'Usiku wa hina' } });
  assert.match(body, /kwenye Usiku wa hina \(Asha & Juma\), Jumamosi/);
});

test('01:00 in Dar es Salaam is told on its own date', () => {
  const { body } = render({ text: '{date} {time}', day: { startsAt: '2027-06-11T22:00:00Z' } });
  assert.match(body, /^Sat 12 Jun 01:00\n/);
});

test("a built-in template drops the guest's name before it gives up", () => {
  for (const crowded of [{ name: 'N'.repeat(100), day: { venue: 'V'.repeat(100) } }, { name: 'عائشة' }]) {
    const { body, fits } = render({ templateId: 'invite', ...crowded });
    assert.match(body, /^You are invited to/);
    assert.ok(fits);
  }
  const tooLong = render({ templateId: 'invite', day: { venue: 'V'.repeat(200) } });
  assert.equal(tooLong.fits, false);
  assert.ok(tooLong.body.includes('V'.repeat(200)));
});

test('custom text gets the code and the link only where it lacks them', () => {
  assert.equal(render({ text: 'Karibu! ' }).body, `Karibu!\nDoor code ${CODE} ${LINK}`);
  assert.equal(render({ text: 'Karibu!', language: 'sw' }).body, `Karibu!\nNamba ya mlangoni ${CODE} ${LINK}`);
  assert.equal(render({ text: 'Say {code}' }).body, `Say ${CODE}\n${LINK}`);
  assert.equal(render({ text: 'See {link}' }).body, `See ${LINK}\nDoor code ${CODE}`);
  assert.equal(render({ text: '{link}{code}' }).body, `${LINK} ${CODE}`);
});

test('305 letters and a euro sign do not fit', () => {
  assert.equal(render({ text: `${'a'.repeat(305)}€` }).fits, false);
});

test('names with accents, curly quotes and invisible characters keep a 200-character text at two segments', () => {
  for (const [name, plain] of [
    ['Wanjirũ', 'Wanjiru'],
    ['Ng’ang’a', "Ng'ang'a"],
    ['As\u200cha', 'Asha'],
  ]) {
    const { body, segments, encoding } = render({ text: `{name} ${'a'.repeat(193)}`, name });
    assert.ok(body.startsWith(`${plain} a`));
    assert.deepEqual({ segments, encoding }, { segments: 2, encoding: 'gsm' });
  }
});

test('values are never expanded again', () => {
  assert.match(render({ templateId: 'invite', name: '{venue} $&' }).body, /^Dear \{venue\} \$&, you/);
  assert.match(render({ text: '{venue}!', day: { venue: '{name}' } }).body, /^\{name\}!\n/);
});

test('unknown placeholders are named once each', () => {
  assert.deepEqual(unknownPlaceholders(PLACEHOLDERS.join(' ')), []);
  assert.deepEqual(unknownPlaceholders('{nmae} {Name} {nmae} {constructor} :-{'), [
    '{nmae}',
    '{Name}',
    '{constructor}',
    '{',
  ]);
});

test('an unclosed or doubled brace is refused, with the cause', () => {
  for (const [text, cause] of [
    ['Hi {name, welcome', '{name,'],
    ['Hi {name, see {link}', '{name,'],
    ['Hi {{name}}', '{{name}}'],
    ['Hi {name}}', '{name}}'],
    ['Hi name}', 'name}'],
    ['Hi {}', '{}'],
  ]) {
    const { code, message } = problemOf({ templateId: 'custom', text });
    assert.deepEqual([code, message.split(' is not')[0]], ['unknown_placeholder', cause]);
  }
});

test('own words cannot name what the day lacks', () => {
  const problem = (text, day) => problemOf({ templateId: 'custom', text }, day);
  assert.match(problem('At {time}', { startsAt: null }).message, /no date yet, so \{time\}/);
  assert.equal(problem('At {venue}', { venue: '' }).code, 'missing_detail');
  assert.equal(problem('At {venue}', { startsAt: null }), undefined);
});

test('once the day is over, only own words and thanks go, and nothing is added to them', () => {
  const [justBefore, now] = ['2027-06-13T02:59:59Z', '2027-06-13T03:00:00Z'];
  assert.equal(problemOf({ templateId: 'reminder' }, DAY, justBefore), undefined);
  assert.equal(problemOf({ templateId: 'reminder' }, DAY, now).code, 'day_over');
  assert.equal(problemOf({ templateId: 'custom', text: 'Asante' }, DAY, now), undefined);
  assert.equal(problemOf({ templateId: 'thanks' }, DAY, now), undefined);
  assert.equal(render({ text: 'Asante {name}', now }).body, 'Asante Neema');
  assert.match(render({ text: 'Asante', now: justBefore }).body, /Door code/);
});

test('a reminder says today or tomorrow, by the date at the venue', () => {
  const on = (now, language) => render({ templateId: 'reminder', now, language }).body;
  assert.match(on('2027-06-11T21:00:00Z'), /Juma, today, Sat 12 Jun at 16:30/);
  assert.match(on('2027-06-11T20:59:00Z'), /Juma, tomorrow, Sat 12 Jun/);
  assert.match(on('2027-06-11T09:00:00Z', 'sw'), /Juma, kesho, Jumamosi/);
  assert.equal(on('2027-06-10T20:59:00Z'), `Reminder: ${IN_ENGLISH}`);
});

test('the question is answered at the link', () => {
  assert.equal(
    render({ templateId: 'ask' }).body,
    `Are you coming? ${IN_ENGLISH.replace(' http', '. Answer at http')}`,
  );
  assert.match(render({ templateId: 'ask', language: 'sw' }).body, /^Je, utakuja\? .* Jibu hapa https/);
});

test('to a guest who lacks a detail, a reminder is a change of plan, which names a new party size or a lost date', () => {
  const lacking = (outdated, day) => render({ templateId: 'ask', outdated, day }).body;
  assert.equal(lacking(['venue']), `Change of plan: ${IN_ENGLISH}`);
  assert.match(lacking(['partySize']), /^Change of plan: .* Admits 2\. Door code/);
  assert.match(lacking(['date'], { startsAt: null }), /Juma, date to be announced, Mlimani/);
});

test('the number to ring is in an invitation where it fits, and in a change of plan where it costs nothing', () => {
  const event = { contactPhone: '+255754000001' };
  const has = (templateId, venue) => render({ templateId, event, day: { venue } }).body.includes(event.contactPhone);
  assert.deepEqual([has('invite', 'Hall'), has('invite', 'V'.repeat(140))], [true, false]);
  assert.deepEqual([has('update', ''), has('update', 'V'.repeat(30)), has('reminder', '')], [true, false, false]);
});

test('thanks wait for the start, and never get a link or a door code', () => {
  assert.equal(problemOf({ templateId: 'thanks' }, DAY, '2027-06-12T13:29:00Z').code, 'not_started');
  const thanks = (text) => render({ templateId: 'thanks', text, now: DAY.startsAt }).body;
  assert.equal(thanks('Asante {name}'), 'Asante Neema');
  assert.match(thanks(), /^Dear Neema, thank you for being part of the Wedding of Asha & Juma\.[^\d]*$/);
});

test('own words can say how many a card admits, and what is owed', () => {
  assert.match(
    render({ text: '{admits}. Salio {balance}', balance: 'TZS 35,000' }).body,
    /^Admits 2\. Salio TZS 35,000\n/,
  );
});

test('the invitation says how many the card admits, unless only that keeps it from fitting', () => {
  assert.match(render({ templateId: 'invite', language: 'sw', partySize: 1 }).body, /Kadi ya mtu 1\./);
  const { body, fits } = render({ templateId: 'invite', day: { venue: 'V'.repeat(175) } });
  assert.deepEqual([fits, body.includes('Admits')], [true, false]);
});

test('taking out the characters that are over makes a text fit, and one fewer does not', () => {
  for (const start of ['', '🎉']) {
    const of = (length) => render({ text: `${start}{name} ${'a'.repeat(length)}` });
    const over = charactersOver(of(300));
    assert.deepEqual([of(300 - over).fits, of(301 - over).fits], [true, false]);
  }
});

test('every SMS carries the link and the code, and is measured on its own text', () => {
  const words = fc.string({ unit: 'grapheme', maxLength: 60 });
  const sends = fc.record({
    templateId: fc.constantFrom('invite', 'reminder', 'ask', 'update', 'custom'),
    language: fc.constantFrom('en', 'sw'),
    text: fc.array(fc.oneof(words, fc.constantFrom(...PLACEHOLDERS, '{', '}'))).map((pieces) => pieces.join('')),
    name: words,
    event: fc.record({ hostNames: words }),
    day: fc.record({ label: words, venue: words, startsAt: fc.constantFrom(null, DAY.startsAt) }),
  });
  fc.assert(
    fc.property(sends, (send) => {
      const { body, fits, ...size } = render(send);
      assert.ok(body.includes(LINK) && body.includes(CODE));
      assert.deepEqual(size, measureSms(body));
      assert.equal(fits, size.segments <= 2);
    }),
    { seed: 306, numRuns: 300 },
  );
});
