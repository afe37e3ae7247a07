import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { buildHermesBundleAsync } from '@expo/metro-config/build/serializer/exportHermes';

const FOLDER = 'dist-phones';
const ANDROID_LIMIT = 5_250_000;

const exported: Record<string, { bundle: string; assets: { path: string }[] }> = JSON.parse(
  readFileSync(join(FOLDER, 'metadata.json'), 'utf8'),
).fileMetadata;

/** Compiles the script that the tests run, as an export would, so that Metro need not build it a second time. */
async function shippedBytes(platform: string): Promise<number> {
  const { bundle, assets } = exported[platform];
  const filename = join(FOLDER, bundle);
  const code = readFileSync(filename, 'utf8');
  const { hbc } = await buildHermesBundleAsync({ projectRoot: '.', filename, code, map: null, minify: true });
  const paths = new Set(assets.map(({ path }) => join(FOLDER, path)));
  return [...paths].reduce((total, path) => total + statSync(path).size, hbc.length);
}

async function main(): Promise<void> {
  const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(3)} MB`;
  console.log(`iOS bytecode and assets: ${megabytes(await shippedBytes('ios'))}`);
  const bytes = await shippedBytes('android');
  console.log(`Android bytecode and assets: ${megabytes(bytes)} of at most ${megabytes(ANDROID_LIMIT)}`);
  if (bytes > ANDROID_LIMIT) process.exitCode = 1;
}

if (process.platform === 'linux' && process.arch === 'arm64') {
  console.log('The size was not checked, as Hermes ships no compiler for Linux on Arm.');
} else {
  main();
}
