import { execFileSync } from 'node:child_process';
import { copyFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Builds a runnable server in `outputDirectory` and returns its entry path.
 * `server/dist` is not used, because a rebuild would change it between restarts.
 */
export function buildServer(
  serverDirectory: string,
  outputDirectory: string,
): string {
  const buildDirectory = join(outputDirectory, 'dist');
  execFileSync(
    'npm',
    ['run', '--silent', 'build', '--', '--noCheck', '--outDir', buildDirectory],
    { cwd: serverDirectory, stdio: 'inherit' },
  );
  copyFileSync(
    join(serverDirectory, 'package.json'),
    join(outputDirectory, 'package.json'),
  );
  for (const name of ['catalog', 'node_modules']) {
    symlinkSync(join(serverDirectory, name), join(outputDirectory, name));
  }
  return join(buildDirectory, 'src/main.js');
}
