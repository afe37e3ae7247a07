import { defineConfig } from 'vitest/config';

// A zone with daylight saving, so that code which used the machine's local time would fail on any machine.
process.env.TZ = 'America/New_York';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: { include: ['lib/**/*.spec.ts', 'test/*.spec.ts'], testTimeout: 60_000 },
});
