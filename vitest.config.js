import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// More workers could exceed PostgreSQL's default limit of 100 connections.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['{common,server,dev,benchmarks}/**/*.test.js'],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
