import { installIfMissing } from './install.js';
import { run } from './run.js';

installIfMissing();
run(process.execPath, ['scripts/build-web.js']);
await import('../bin/karibu.js');
