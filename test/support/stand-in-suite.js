import { after, before, beforeEach } from 'node:test';
import { startGatewayStandIn, untilLength } from './gateway-stand-in.js';
import { queueSend, startLiveKaribu, stopClock, untilSettled } from './live.js';
import { createWedding } from './wedding.js';

/** Gives the enclosing suite a Karibu behind the gateway stand-in → `{gateway, karibu, host}` and shortcuts. */
export function standInSuite() {
  const suite = {
    /** A wedding whose guests' invitations were accepted. */
    async invitedWedding(guests = 1) {
      suite.gateway.onCall = (call) => call.accept();
      const wedding = await createWedding(suite.host, { guests });
      const sendId = await queueSend(suite.host, wedding.day, 'invite', 'not_sent');
      await untilSettled(suite.host, sendId, ['queued']);
      return wedding;
    },

    /** Queues one message → `{sendId, call}`, with its call at the gateway and unanswered. */
    async sendOne(day, kind, to) {
      const held = suite.gateway.holdCalls();
      const sendId = await queueSend(suite.host, day, kind, to);
      await untilLength(held, 1);
      return { sendId, call: held[0] };
    },

    /** Resends to one guest → the call, unanswered. */
    async resendOne(sendId, guest) {
      const held = suite.gateway.holdCalls();
      await suite.host.ok.post(`/sends/${sendId}/resend`, { guestIds: [guest.id] });
      await untilLength(held, 1);
      return held[0];
    },

    firstGuest: async (day) => (await suite.host.ok.get(`/days/${day.id}/guests`))[0],
    async moveClock(interval) {
      await suite.karibu.db.script(stopClock(interval));
      await suite.karibu.outbox.sweep();
    },
  };

  before(async () => {
    suite.gateway = await startGatewayStandIn();
    suite.karibu = await startLiveKaribu(suite.gateway);
    suite.host = await suite.karibu.signIn();
  });
  beforeEach(() => suite.moveClock());
  after(() => suite.gateway.stop().then(suite.karibu.stop));
  return suite;
}
