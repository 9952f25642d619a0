import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{common,server,dev,benchmarks}/**/*.test.js'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
