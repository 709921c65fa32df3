import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const SERVER_INDEXES = [0, 1];
export const POOL_APPLICATION_NAME = 'spinwell-pool';
export const LISTENER_APPLICATION_NAME = 'spinwell-listener';

const MAX_START_ATTEMPTS = 5;
const LISTENING_PATTERN = /Server listening at (http:\/\/127\.0\.0\.1:\d+)/;

type ClusterOptions = {
  entryPath: string;
  logDirectory: string;
  variables: Record<string, string>;
};

/** Two server processes on one database. */
export class Cluster {
  /** By server index. A restart replaces the entry, because it binds a new port. */
  readonly urls: string[] = [];
  readonly unexpectedExits: string[] = [];

  private readonly processes = new Map<number, ChildProcess>();
  private isClosed = false;

  constructor(private readonly options: ClusterOptions) {}

  /** Retries as a process supervisor does: a connection dropped during startup is fatal. */
  async startServer(index: number): Promise<void> {
    for (let attempt = 1; attempt <= MAX_START_ATTEMPTS; attempt += 1) {
      if (this.isClosed || (await this.spawnServer(index))) return;
    }
    throw new Error(
      `Server ${index} failed to start in ${MAX_START_ATTEMPTS} attempts`,
    );
  }

  async killServer(index: number): Promise<void> {
    const child = this.processes.get(index);
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  async startAllServers(): Promise<void> {
    await Promise.all(SERVER_INDEXES.map(index => this.startServer(index)));
  }

  async killAllServers(): Promise<void> {
    await Promise.all(SERVER_INDEXES.map(index => this.killServer(index)));
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.killAllServers();
  }

  /** Resolves with true when the process listens, and false if it exits before. */
  private spawnServer(index: number): Promise<boolean> {
    const { entryPath, logDirectory, variables } = this.options;
    const child = spawn(process.execPath, [entryPath], {
      env: {
        ...variables,
        NODE_ENV: 'production',
        PORT: '0',
        PGAPPNAME: POOL_APPLICATION_NAME,
      },
    });
    this.processes.set(index, child);
    const logPath = join(logDirectory, `server${index}.log`);
    child.stdout.pipe(createWriteStream(logPath, { flags: 'a' }));
    child.stderr.pipe(createWriteStream(logPath, { flags: 'a' }));

    return new Promise(resolve => {
      let isListening = false;
      createInterface(child.stdout).on('line', line => {
        const url = LISTENING_PATTERN.exec(line)?.[1];
        if (!url) return;
        this.urls[index] = url;
        isListening = true;
        resolve(true);
      });
      child.once('exit', (code, signal) => {
        if (isListening && !child.killed) {
          this.unexpectedExits.push(
            `Server ${index} exited with ${signal ?? `code ${code}`}`,
          );
        }
        resolve(false);
      });
    });
  }
}
