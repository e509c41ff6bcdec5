import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { endSession } from '@/lib/account/session';
import { saveFile } from './save-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function save(name) {
  await saveFile({ name, type: 'application/test', bytes: Uint8Array.of(80, 75, 255).buffer });
  return new File(shareAsync.mock.lastCall[0]);
}

test('a phone passes the file on, and keeps it only until the next one, or until its user signs out', async () => {
  const first = await save('Wedding.xlsx');
  expect([first.name, [...(await first.bytes())]]).toEqual(['Wedding.xlsx', [80, 75, 255]]);
  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'application/test' });

  const second = await save('Send-off.xlsx');
  expect([first.exists, second.exists]).toEqual([false, true]);
  await endSession();
  expect(second.exists).toBe(false);
});
