import { defineConfig } from 'kysely-ctl';
import { loadConfig } from './src/config.ts';
import { createPool } from './src/db/database.ts';

export default defineConfig({
  dialect: 'pg',
  dialectConfig: { pool: createPool(loadConfig(process.env).database) },
});
