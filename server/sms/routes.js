import { z } from 'zod';
import { described } from '../http/route.js';
import { readReport } from './kannel-reports.js';

export async function reportRoutes(app) {
  app.get(
    '/sms-reports/:id/:secret',
    described("Take one of Kannel's delivery reports", {
      querystring: z.object({ type: z.string(), reason: z.string().default('') }),
      answer: z.object({}),
    }),
    // Kannel repeats a report until it gets a 200, so one that changes nothing gets a 200 too.
    async (request) => {
      const result = readReport(request.query);
      if (result) await app.outbox.record(request.params, result);
      return {};
    },
  );
}
