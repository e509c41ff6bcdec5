import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import ICAL from 'ical.js';
import sharp from 'sharp';
import { readQr } from '../mobile/lib/qr/read-qr.js';
import { qrPayload } from '../rules/qr-payload.js';
import { onBothEngines } from './support/in-process.js';
import { assertRefused } from './support/refusals.js';
import { createWedding, WEDDING_YEAR } from './support/wedding.js';

onBothEngines("a card's files", (karibu) => {
  let owner, day, guest, other;
  beforeEach(async () => {
    owner = await karibu.signIn();
    const wedding = await createWedding(owner, { guests: 2 });
    [day, [guest, other]] = [wedding.day, wedding.guests];
  });
  const download = (file, { cardUrl } = guest) => karibu.stranger.get(`${new URL(cardUrl).pathname}/${file}`);
  const stored = () => owner.ok.get(`/guests/${guest.id}`);

  async function calendarEvent(of, query = '') {
    const { body, headers } = await download(`calendar.ics${query}`, of);
    assert.match(headers['content-type'], /^text\/calendar/);
    const events = new ICAL.Component(ICAL.parse(body)).getAllSubcomponents('vevent');
    assert.equal(events.length, 1);
    return new ICAL.Event(events[0]);
  }

  it('gives the day as one event, with the link, the door code and an alarm, and marks nothing', async () => {
    const event = await calendarEvent();
    assert.deepEqual(
      [event.summary, event.location, event.startDate.toString(), event.component.getFirstPropertyValue('url')],
      ['Neema & Baraka: Wedding', 'Msasani Beach Hall', `${WEDDING_YEAR}-06-12T13:00:00Z`, guest.cardUrl],
    );
    assert.ok(event.description.includes(`Door code: ${guest.doorCode}`) && event.description.includes(guest.cardUrl));
    assert.equal(event.component.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger').toString(), '-PT3H');
    assert.equal((await calendarEvent(guest, '?lang=sw')).summary, 'Neema & Baraka: Harusi');
    assert.equal((await stored()).cardOpenedAt, null);
  });

  it("keeps a guest's UID, on a new card too, and raises the sequence with the time or venue alone", async () => {
    const { uid, sequence } = await calendarEvent();
    assert.notEqual((await calendarEvent(other)).uid, uid);
    guest = await owner.ok.post(`/guests/${guest.id}/card`);
    for (const [edit, rises] of [
      [{ cardMessage: 'Karibu' }, 0],
      [{ venue: 'Mlimani City' }, 1],
      [{ time: '18:00' }, 2],
    ]) {
      await owner.ok.patch(`/days/${day.id}`, edit);
      const event = await calendarEvent();
      assert.deepEqual([event.uid, event.sequence], [uid, sequence + rises]);
    }
  });

  it('keeps what was typed as text', async () => {
    const line = 'A, b; "c": d\\n 🎉 END:VEVENT';
    const cardMessage = `${line}\nEND:VEVENT\nBEGIN:VEVENT\nATTENDEE:mailto:a@b.example\n${'é🎉'.repeat(90)}`;
    await owner.ok.patch(`/events/${day.eventId}`, { title: line });
    await owner.ok.patch(`/days/${day.id}`, { label: line, venue: line, cardMessage });
    await owner.ok.patch(`/guests/${guest.id}`, { name: line });
    const { summary, location, description, attendees, component } = await calendarEvent();
    assert.deepEqual([summary, location, attendees], [`${line}: ${line}`, line, []]);
    assert.ok(description.startsWith(`${line}\n`) && description.endsWith(cardMessage));
    assert.equal(component.getFirstSubcomponent('valarm').getFirstPropertyValue('description'), summary);
  });

  it('has no calendar event for a day with no start', async () => {
    await owner.ok.patch(`/days/${day.id}`, { startsAt: null });
    await assertRefused(download('calendar.ics'), 404, 'not_found', /no date yet/);
  });

  it('downloads a QR code that the door reads, and marks nothing', async () => {
    const { bytes, headers } = await download('qr.png');
    assert.equal(headers['content-disposition'], `attachment; filename="karibu-${guest.doorCode}.png"`);
    const { data, info } = await sharp(bytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    assert.equal(readQr({ ...info, data }), qrPayload(guest));
    assert.equal((await stored()).cardOpenedAt, null);
  });
});
