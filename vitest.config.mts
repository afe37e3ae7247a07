import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: { include: ['lib/**/*.spec.ts', 'test/*.spec.ts'], testTimeout: 60_000 },
});
