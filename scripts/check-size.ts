import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const LIMIT = 5_870_000;

const bytes = readdirSync('dist-android', { recursive: true, withFileTypes: true })
  .filter((entry) => entry.isFile())
  .reduce((total, entry) => total + statSync(join(entry.parentPath, entry.name)).size, 0);

console.log(`Android bytecode and assets: ${(bytes / 1e6).toFixed(2)} MB of at most ${LIMIT / 1e6} MB`);
if (bytes > LIMIT) process.exitCode = 1;
