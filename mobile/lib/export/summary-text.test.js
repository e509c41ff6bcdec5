import { summaryText } from './summary-text';

const event = { title: 'Neema & Baraka', timeZone: 'Africa/Dar_es_Salaam', language: 'en' };
const day = { type: 'wedding', label: 'Wedding', startsAt: '2027-06-12T13:00:00Z' };
const summary = {
  ...{ invited: 600, people: 1_010, toInvite: 0, notReached: 1, smsUsed: 1_174 },
  ...{ peopleComing: 700, peopleNotComing: 1, peopleNoAnswer: 309, peopleIn: 660, walkIns: 4, extraPeople: 3 },
  contributions: { currency: 'TZS', money: '60000', items: '0', pledged: '40000' },
};

test('the summary says which counts are cards and which people, and counts everyone who went in', () => {
  expect(summaryText(event, day, summary).split('\n')).toEqual([
    'Neema & Baraka',
    'Wedding, Saturday 12 June 2027',
    'On the list: 600 cards, 1,010 people',
    'Coming: 700 people',
    'Cannot come: 1 person',
    'No answer: 309 people',
    'Not reached: 1 card',
    'Went in: 667 people',
    'Money received: TZS 60,000',
    'Still owed: TZS 40,000',
    'SMS used: 1,174',
  ]);
});

test("it is in the event's language, and leaves out what has not begun", () => {
  const early = { ...summary, toInvite: 12, peopleIn: 0, walkIns: 0, extraPeople: 0 };
  const text = summaryText({ ...event, language: 'sw' }, { ...day, startsAt: null }, early);
  expect(text).toMatch(/^Neema & Baraka\nHarusi\nKwenye orodha: kadi 600, watu 1,010\n/i);
  expect(text).toMatch(/Hawajaalikwa: kadi 12/i);
  expect(text).not.toMatch(/Walioingia/);
});
