import { execFileSync } from 'node:child_process';
import PgBoss from 'pg-boss';
import {
  createTemporaryDatabase,
  dropDatabase,
  executeSql,
  getDatabaseUrl,
} from '../../tools/temporaryDatabase.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const name = await createTemporaryDatabase();
  execFileSync('npm', ['run', '--silent', 'db:migrate'], {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl(name) },
  });
  await executeSql(name, PgBoss.getConstructionPlans('pgboss'));
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}
