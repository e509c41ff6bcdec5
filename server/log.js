import { pino } from 'pino';

const maskNumbers = (text) => text?.replace(/\d{6,}/g, (digits) => `…${digits.slice(-3)}`);

/** A log that keeps no address, header or database detail, since those hold tokens, card keys and phones. */
export const createLog = (destination) =>
  pino(
    {
      level: 'warn',
      serializers: {
        err: (error) => ({ code: error.code, stack: maskNumbers(error.stack) }),
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
        res: (reply) => ({ status: reply.statusCode }),
      },
    },
    destination,
  );
