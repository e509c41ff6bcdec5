import { OperatorError } from '../operator-error.js';

const FORGET_PRACTICE = `
  update sms_mode set has_had_gateway = true;
  delete from sessions;
  delete from sign_in_codes;
  delete from code_requests;
  delete from batches;
  delete from send_requests;
  delete from reminder_places;
  delete from opt_outs;
  update guests set card_opened_at = null where card_opened_at is not null;`;

/** The first start with a gateway clears what practice made up. There is no way back. */
export const settleSmsMode = (db, { practice }) =>
  db.transaction(async (tx) => {
    const hasHadGateway = await tx.value('select has_had_gateway from sms_mode for update');
    if (hasHadGateway && practice) {
      throw new OperatorError(
        'KANNEL_URL is needed: this database has sent real SMS, and practice mode would report false deliveries.',
      );
    }
    if (!hasHadGateway && !practice) await tx.script(FORGET_PRACTICE);
  });
