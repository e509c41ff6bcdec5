import { setImmediate } from 'node:timers/promises';
import { languageOf } from '../../rules/translator.js';
import { WORKBOOK_TYPE, workbookName } from '../../rules/workbook.js';
import { hosted } from '../access.js';
import { listContributions } from '../contributions/contributions.js';
import { listDoorLog } from '../door/log.js';
import { readGuests } from '../guests/view.js';
import { english, speakerFor } from '../language.js';
import { askProgram, inTurn } from '../own-process.js';

const WRITER = new URL('write-workbook.js', import.meta.url);
const GUESTS_A_READ = 1_000;

async function workbookOf(request, day, view) {
  // Each read is short, and check-ins that came during one go before the next.
  async function read(work) {
    await setImmediate();
    return request.asUser(async (tx) => work(tx, await hosted(tx, 'day', day.id)));
  }
  const ids = await read((tx) =>
    tx.value('select array(select id from guests where day_id = $1 order by position)', [day.id]),
  );
  const guests = [];
  for (let start = 0; start < ids.length; start += GUESTS_A_READ) {
    const some = ids.slice(start, start + GUESTS_A_READ);
    guests.push(...(await read((tx) => readGuests(tx, day, request.server.settings, english, some))));
  }
  return askProgram(WRITER, {
    ...view,
    guests,
    contributions: await read((tx) => listContributions(tx, day.id)),
    doorLogJson: await read((tx) => listDoorLog(tx, day.id)),
  });
}

export async function exportRoutes(app) {
  const summary = "Download a day's guests, contributions and door log, as an Excel workbook";
  app.get('/days/:id/export.xlsx', { schema: { summary } }, async (request, reply) => {
    const [day, event] = await request.asUser(async (tx) => {
      const found = await hosted(tx, 'day', request.params.id);
      return [found, await hosted(tx, 'event', found.eventId)];
    });
    const language = languageOf(speakerFor(request));
    const workbook = await inTurn(workbookOf, request, day, { language, timeZone: event.timeZone });
    const name = encodeURIComponent(workbookName(event, day, language));
    return reply
      .type(WORKBOOK_TYPE)
      .header('content-disposition', `attachment; filename*=UTF-8''${name}`)
      .send(workbook);
  });
}
