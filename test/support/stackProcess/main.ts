import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../server/tools/temporaryDatabase.ts';
import { buildControlApp } from './controlApp.ts';
import { setErrorLogMuted } from './errorLog.ts';
import { prepareTestDatabase } from './testDatabase.ts';

const databaseName = await createTemporaryDatabase();

let isExiting = false;

async function exitProcess(exitCode: number) {
  if (isExiting) return;
  isExiting = true;
  setErrorLogMuted(true);
  await dropDatabase(databaseName).finally(() => process.exit(exitCode));
}

for (const eventName of ['disconnect', 'SIGINT', 'SIGTERM']) {
  process.on(eventName, () => exitProcess(0));
}
// Once the parent is gone, printing an error would raise the next one, without end.
process.stderr.on('error', () => exitProcess(1));
process.on('uncaughtException', error => {
  console.error(error);
  void exitProcess(1);
});

await prepareTestDatabase(databaseName);
const app = buildControlApp(databaseName);
process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
