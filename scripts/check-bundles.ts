import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const ANDROID_LIMIT = 5_250_000;

// Hermes ships no compiler for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

for (const platform of ['ios', 'android']) {
  execSync(`npm run build:${platform}${hasCompiler ? '' : ' -- --no-bytecode'}`, { stdio: 'inherit' });
}

if (hasCompiler) {
  const bytes = readdirSync('dist-android', { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .reduce((total, entry) => total + statSync(join(entry.parentPath, entry.name)).size, 0);
  console.log(
    `Android bytecode and assets: ${(bytes / 1e6).toFixed(2)} MB of at most ${ANDROID_LIMIT / 1e6} MB`,
  );
  if (bytes > ANDROID_LIMIT) process.exitCode = 1;
} else {
  console.log('The Android size was not checked, as this machine cannot compile bytecode.');
}
