import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Keeps Expo off the network. Its `--offline` flag would force LAN mode. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Prevents the download of the debugger's window, and Bonjour announcements.
  EXPO_UNSTABLE_HEADLESS: process.env.EXPO_UNSTABLE_HEADLESS ?? '1',
};

/** Runs `expo export` from the repository root. A failure's message holds Expo's output. */
export async function runExpoExport(
  exportArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)('npx', ['expo', 'export', ...exportArguments], {
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, ...environment },
  });
}
