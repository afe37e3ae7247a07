#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

// A browser keeps the log per address, so the port never changes by itself.
const DEFAULT_PORT = '4816';
const HOST = '127.0.0.1';
const USAGE = `Usage: site-rotation [--port N]\nServes the app on ${HOST}, port ${DEFAULT_PORT} by default.`;

function fail(reason) {
  console.error(`site-rotation: ${reason}`);
  process.exit(1);
}

// A page that is open keeps working offline only if it need not ask again for its fonts.
function setHeaders(response, path) {
  const isAsset = /^\/(_expo|assets)\//.test(path);
  response.setHeader('Cache-Control', isAsset ? 'max-age=31536000, immutable' : 'no-cache');
}

function serve(port) {
  const build = fileURLToPath(new URL('../dist', import.meta.url));
  const server = createServer(sirv(build, { single: true, etag: true, setHeaders }));
  server.on('error', (error) =>
    fail(error.code === 'EADDRINUSE' ? `port ${port} is in use. Is the app already running?` : error.message),
  );
  server.listen(port, HOST, () => console.log(`Site Rotation is at http://${HOST}:${server.address().port}`));
}

try {
  const { port, help } = parseArgs({
    options: { port: { type: 'string', default: DEFAULT_PORT }, help: { type: 'boolean', short: 'h' } },
  }).values;
  if (help) console.log(USAGE);
  else if (/^\d+$/.test(port) && Number(port) <= 65535) serve(Number(port));
  else fail(`--port takes a number up to 65535, not "${port}".`);
} catch (error) {
  fail(`${error.message}\n${USAGE}`);
}
