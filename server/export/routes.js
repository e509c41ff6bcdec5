import { languageOf } from '../../rules/translator.js';
import { WORKBOOK_TYPE, workbookName } from '../../rules/workbook.js';
import { hosted } from '../access.js';
import { listContributions } from '../contributions/contributions.js';
import { listDoorLog } from '../door/log.js';
import { readGuests } from '../guests/view.js';
import { speakerFor } from '../language.js';
import { askProgram, inTurn } from '../own-process.js';

const WRITER = new URL('write-workbook.js', import.meta.url);

async function workbookOf(request, day, view) {
  // A transaction for each list, so that on the embedded database a check-in waits for one of them at most.
  const read = (list) => request.asUser(async (tx) => list(tx, await hosted(tx, 'day', day.id)));
  return askProgram(WRITER, {
    ...view,
    guests: await read((tx) => readGuests(tx, day, request.server.settings)),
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
