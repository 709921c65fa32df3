import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export type StackProcess = { controlUrl: string; stop(): Promise<void> };

const ENTRY_PATH = path.join(__dirname, '../stackProcess/main.ts');

/**
 * Starts a server, a temporary database and a simulator in a child process.
 * The child removes its database and exits when the IPC channel closes, so it
 * also ends with a parent that never calls `stop`.
 */
export async function spawnStack(): Promise<StackProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');

  const controlUrl = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    exited.then(([exitCode]) => {
      reject(new Error(`The test stack exited with code ${exitCode}`));
    }, reject);
  });
  child.unref();
  child.channel?.unref();

  async function stop() {
    child.ref();
    child.kill('SIGTERM');
    await exited;
  }

  return { controlUrl, stop };
}
