import { buildServer } from './build.mjs';

await buildServer();
await import('../dist/cli.js');
