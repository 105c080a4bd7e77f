// Installs, builds and runs `fieldjob demo`. Arguments go to the demo.
import { prepare } from './lib/prepare.js';

prepare();
process.argv.splice(2, 0, 'demo');
await import('../server/bin/fieldjob.js');
