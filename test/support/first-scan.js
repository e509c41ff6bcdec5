import { fill, see, tap } from './browser.js';
import { filmCard } from './camera.js';
import { prepareWedding, resultCard } from './gate.js';

const GUESTS = 600;

/** A wedding of 600 with a volunteer who has never signed in → `{phone, camera}`, which films a guest's card. */
export async function prepareFirstScan({ server, browser }) {
  const { event, day, guests, owner } = await prepareWedding(server, GUESTS);
  const phone = '+255754000001';
  await owner.ok.post(`/events/${event.id}/members`, { phone, role: 'scanner', dayIds: [day.id] });
  return { phone, camera: await filmCard(browser, guests[0], { width: 390 }) };
}

/** Signs in for the first time, and waits for a green result. */
export async function scanFirstCard(page, phone) {
  await fill(page, 'Phone number', phone);
  await tap(page, 'Send code');
  await fill(page, '6-digit code', '123456');
  await fill(page, 'Your name', 'Pendo');
  await tap(page, 'Continue');
  await see(resultCard(page), 'On the list');
}
