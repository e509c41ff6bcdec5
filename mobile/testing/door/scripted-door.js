import { qrPayload } from '@karibu/rules/qr-payload.js';
import { api } from '@/lib/remote/api';
import { createDoor } from '@/lib/door/door';
import { answerWith } from '../fake-network';
import { memoryStorage } from './memory-storage';

export const DAY = { eventId: 'event1', dayId: 'wedding1', label: 'Wedding', timeZone: 'Africa/Dar_es_Salaam' };
export const SERVER_TIME = '2027-06-12T14:42:00.000Z';

export const guestNumber = (number, fields) => ({
  id: `guest${number}`,
  name: `Guest ${number}`,
  partySize: 2,
  qrToken: `token${number}`.padEnd(22, '_'),
  checkedInAt: null,
  checkedInCount: 0,
  checkedInByName: null,
  ...fields,
});

export const cardOf = (guest, day = DAY) => qrPayload({ ...day, qrToken: guest.qrToken });

export const rosterAnswer = (guests, fields) => ({
  status: 200,
  body: {
    ...DAY,
    otherDays: [{ id: 'kitchen1', label: 'Kitchen party', type: 'kitchen_party' }],
    serverTime: SERVER_TIME,
    cursor: 'cursor1',
    full: true,
    guests,
    removedIds: [],
    replacedCards: [],
    ...fields,
  },
});

export const refusal = (status, code, fields) => ({ status, body: { code, message: `Refused: ${code}`, ...fields } });
export const noSignal = () => Promise.reject(new Error('Network Error'));
export const hanging = () => new Promise(() => {});

/** A phone whose every request is answered by `phone.answer`. `start` starts the app afresh on the same storage. */
export function scriptedPhone(storage = memoryStorage()) {
  let lastId = 0;
  const phone = {
    storage,
    requests: [],
    answer: noSignal,
    time: Date.parse(SERVER_TIME),
    posts: () => phone.requests.filter(({ method }) => method === 'post'),
    start: (userId = 'juma') =>
      createDoor({
        userId,
        userName: () => 'Zawadi',
        storage,
        api: { ...api, postOnLeaving: api.post },
        deviceNow: () => phone.time,
        newId: () => `id${(lastId += 1)}`,
      }),
    /** Starts the app, gives it these guests, and cuts the network. */
    async startWith(guests) {
      const door = phone.start();
      phone.answer = () => rosterAnswer(guests);
      await door.refresh(DAY.dayId);
      phone.answer = noSignal;
      return door;
    },
    async restart(userId) {
      const door = phone.start(userId);
      await door.open(DAY.dayId);
      return door;
    },
  };
  answerWith(async ({ method, url, data }) => {
    const request = { method, path: url, body: data && JSON.parse(data) };
    phone.requests.push(request);
    const { status, body } = await phone.answer(request);
    return { status, data: body };
  });
  return phone;
}
