import { once } from 'node:events';
import smpp from 'smpp';
import { freePort } from './machine.js';

const PREFIXES = {
  delivered: '255711',
  undelivered: '255713',
  refused: '255714',
  throttledOnce: '255715',
  unreported: '255716',
  secondPartRefused: '255717',
  outOfCredit: '255718',
  unacknowledged: '255719',
  unknownToCarrier: '255741',
  deliveredInSteps: '255742',
};
const RECEIPTS = {
  undelivered: ['UNDELIV'],
  unreported: [],
  unknownToCarrier: ['UNKNOWN'],
  deliveredInSteps: ['ACCEPTD', 'ENROUTE', 'DELIVRD'],
};
const fateOf = (digits) => Object.keys(PREFIXES).find((fate) => digits.startsWith(PREFIXES[fate])) ?? 'delivered';

let numbersGiven = 0;

/** A new number whose SMS meet this `fate` (a key of PREFIXES). Any other number's are delivered. */
export const phoneThatIs = (fate) => `+${PREFIXES[fate]}${String((numbersGiven += 1)).padStart(6, '0')}`;

function readSegment(pdu) {
  const [, , reference, , part = 1] = pdu.short_message.udh?.[0] ?? [];
  return {
    to: `+${pdu.destination_addr}`,
    from: pdu.source_addr,
    text: pdu.short_message.message,
    encoding: pdu.data_coding === smpp.ENCODING.UCS2 ? 'ucs2' : 'gsm',
    priority: pdu.priority_flag,
    validUntil: pdu.validity_period,
    reference,
    part,
    takenAt: performance.now(),
  };
}

/** A phone network that speaks SMPP on loopback. `segments` is all that it took, and so would charge for. */
export async function startSmsc() {
  const port = await freePort();
  const segments = [];
  const throttled = new Set();
  const unsentReceipts = [];
  let holdsReceipts = false;

  function refusalOf({ to, part }, fate) {
    if (fate === 'refused') return smpp.ESME_RINVDSTADR;
    if (fate === 'outOfCredit' || (fate === 'secondPartRefused' && part === 2)) return smpp.ESME_RSUBMITFAIL;
    if (fate !== 'throttledOnce' || throttled.has(to)) return undefined;
    throttled.add(to);
    return smpp.ESME_RTHROTTLED;
  }

  function sendReceipts() {
    const [session] = server.sessions;
    if (session && !holdsReceipts) for (const receipt of unsentReceipts.splice(0)) session.deliver_sm(receipt);
  }

  function take(session, pdu) {
    const segment = readSegment(pdu);
    const fate = fateOf(pdu.destination_addr);
    const refusal = refusalOf(segment, fate);
    if (refusal) return session.send(pdu.response({ command_status: refusal }));

    const id = String(segments.push(segment));
    if (fate === 'unacknowledged') return;
    session.send(pdu.response({ message_id: id }));
    if (!pdu.registered_delivery) return;
    for (const state of RECEIPTS[fate] ?? ['DELIVRD']) {
      unsentReceipts.push({
        source_addr: pdu.destination_addr,
        destination_addr: pdu.source_addr,
        esm_class: smpp.ESM_CLASS.MC_DELIVERY_RECEIPT,
        short_message: `id:${id} sub:001 dlvrd:001 submit date:2706121300 done date:2706121300 stat:${state} err:000 text:`,
      });
    }
    sendReceipts();
  }

  const server = smpp.createServer((session) => {
    session.on('error', () => session.destroy());
    for (const command of ['bind_transceiver', 'enquire_link', 'unbind']) {
      session.on(command, (pdu) => session.send(pdu.response()));
    }
    session.on('submit_sm', (pdu) => take(session, pdu));
  });
  const start = () => once(server.listen(port, '127.0.0.1'), 'listening');
  await start();

  const segmentsTo = (phone) => segments.filter((segment) => segment.to === phone);
  return {
    port,
    segments,
    segmentsTo,
    /** The texts that this phone shows, with their parts joined. */
    textsTo(phone) {
      const own = segmentsTo(phone);
      const secondPartOf = ({ reference }) => own.find((other) => other.reference === reference && other.part === 2);
      return own.filter(({ part }) => part === 1).map((first) => first.text + (secondPartOf(first)?.text ?? ''));
    },
    /** Keeps delivery receipts back → a function that lets them go. */
    holdReceipts() {
      holdsReceipts = true;
      return () => {
        holdsReceipts = false;
        sendReceipts();
      };
    },
    /** A guest texts back. Resolves once Kannel has taken it. */
    reply: (phone, text) =>
      new Promise((resolve) =>
        server.sessions[0].deliver_sm({ source_addr: phone, destination_addr: 'Karibu', short_message: text }, resolve),
      ),
    start,
    stop() {
      for (const session of [...server.sessions]) session.destroy();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
