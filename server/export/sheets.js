import { SPEAKERS } from '../language.js';
import { money, text, time } from './cells.js';

// Each column is `name: [width in characters, (row, view) => cell]`, where a view is `{word, timeZone}`.
const GUESTS = {
  name: [30, ({ name }) => text(name)],
  phone: [16, ({ phone }) => text(phone)],
  partySize: [14, ({ partySize }) => partySize],
  doorCode: [19, ({ doorCode }) => text(doorCode)],
  invitation: [15, ({ inviteStatus }, { word }) => word('invitations', inviteStatus)],
  reached: [12, ({ reached }, { word }) => word('yesOrNo', reached ? 'yes' : 'no')],
  answer: [
    14,
    ({ comingAt, notComingAt }, { word }) => word('answers', (comingAt && 'coming') || (notComingAt && 'notComing')),
  ],
  coming: [15, ({ comingCount }) => comingCount],
  checkedIn: [17, ({ checkedInAt }, { timeZone }) => time(checkedInAt, timeZone)],
  inside: [12, ({ checkedInCount }) => checkedInCount],
  notes: [40, ({ notes }) => text(notes)],
};

// What came in and what was pledged stand apart, so that a column's sum counts each shilling once.
const CONTRIBUTIONS = {
  recorded: [17, ({ createdAt }, { timeZone }) => time(createdAt, timeZone)],
  from: [30, ({ contributorName }) => text(contributorName)],
  kind: [15, ({ kind }, { word }) => word('kinds', kind)],
  currency: [10, ({ currency }) => text(currency)],
  received: [15, ({ kind, amount, currency }) => (kind === 'pledge' ? null : money(amount, currency))],
  paysPledge: [16, ({ pledgeId }, { word }) => word('yesOrNo', pledgeId && 'yes')],
  pledged: [15, ({ kind, amount, currency }) => (kind === 'pledge' ? money(amount, currency) : null)],
  paid: [15, ({ paid, currency }) => money(paid, currency)],
  owed: [15, ({ balance, currency }) => money(balance, currency)],
  notes: [40, ({ note }) => text(note)],
};

const DOOR_LOG = {
  time: [17, ({ at }, { timeZone }) => time(at, timeZone)],
  name: [30, ({ name }) => text(name)],
  action: [30, ({ action, reason }, { word }) => (reason ? word('reasons', reason) : word('actions', action))],
  people: [10, ({ count }) => count],
  counted: [16, ({ counted }) => counted],
  extra: [16, ({ extra }) => extra],
  by: [24, ({ byName }) => text(byName)],
};

/** A day's lists → its three sheets in `language`, as write-excel-file takes them. Each has its oldest row first. */
export function sheetsOf({ guests, contributions, doorLogJson, language, timeZone }) {
  const words = SPEAKERS[language]('server.workbook', { returnObjects: true });
  const view = { timeZone, word: (group, key) => key && words[group][key] };

  function sheet(name, columns, rows) {
    const headings = Object.keys(columns).map((column) => ({ value: words.columns[column], fontWeight: 'bold' }));
    const cells = Object.values(columns).map(([, cell]) => cell);
    return {
      sheet: words.sheets[name],
      columns: Object.values(columns).map(([width]) => ({ width })),
      stickyRowsCount: 1,
      data: [headings, ...rows.map((row) => cells.map((cell) => cell(row, view)))],
    };
  }
  return [
    sheet('guests', GUESTS, guests),
    sheet('contributions', CONTRIBUTIONS, contributions.toReversed()),
    sheet('doorLog', DOOR_LOG, JSON.parse(doorLogJson).reverse()),
  ];
}
