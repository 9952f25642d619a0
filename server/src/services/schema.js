import { applyMigrations } from '../repositories/migrations.js';

export const migrateSchema = (context) => applyMigrations(context);
