import { installIfMissing } from './install.js';
import { run } from './run.js';

installIfMissing();
run(process.execPath, ['scripts/build.js']);
await import('../bin/karibu.js');
