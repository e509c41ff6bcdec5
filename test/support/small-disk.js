import { execFileSync, spawnSync } from 'node:child_process';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from './machine.js';

function mount(megabytes) {
  const folder = scratchFolder();
  return spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'karibu', folder]).status === 0 && folder;
}
const unmount = (folder) => execFileSync('umount', ['--lazy', folder]);

const trial = mount(1);
if (trial) unmount(trial);

/** The `node:test` options of a test that needs a file system of its own. */
export const needsSmallDisk = trial ? {} : { skip: 'This machine does not let tests mount a file system.' };

/** A file system for the test `t` → `{folder, leave(megabytes), makeRoom()}`. */
export function smallDisk(t, megabytes) {
  const folder = mount(megabytes);
  t.after(() => unmount(folder));
  const filler = join(folder, 'filler');
  const makeRoom = () => rmSync(filler, { force: true });
  function leave(free) {
    makeRoom();
    const { bavail, bsize } = statfsSync(folder);
    writeFileSync(filler, Buffer.alloc(bavail * bsize - free * 2 ** 20));
  }
  return { folder, leave, makeRoom };
}
