import { createPool } from './database.js';
import { createLogger } from './logger.js';
import { createModelClient } from './modelClient.js';

const systemClock = { now: () => new Date() };

/** Returns the dependencies that every service takes as its first argument. The caller ends `pool`. */
export function createContext({
  config,
  clock = systemClock,
  logger = createLogger(config),
  modelClient = createModelClient(config.model),
}) {
  return { config, clock, logger, modelClient, pool: createPool({ databaseUrl: config.databaseUrl, logger }) };
}
