import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoExport } from './expoCli.ts';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|test|server)\/|^\/?src\/.*\.test\.tsx?$/;

async function readJson(filePath: string) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function listBundleProblems(
  outputDirectory: string,
  platform: string,
): Promise<string[]> {
  const { fileMetadata } = await readJson(
    path.join(outputDirectory, 'metadata.json'),
  );
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { size } = await stat(bundlePath);
  const { sources }: { sources: string[] } = await readJson(
    `${bundlePath}.map`,
  );
  console.log(`${platform}: ${size} bytes, ${sources.length} source files`);

  const problems = sources
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map(source => `contains ${source}`);
  // Guards the pattern above against a change in the form of source paths.
  if (!sources.some(source => /^\/?App\.tsx$/.test(source))) {
    problems.push('has no App.tsx in its source map');
  }
  if (size >= MAX_BUNDLE_BYTES) {
    problems.push(`is not under ${MAX_BUNDLE_BYTES} bytes`);
  }
  return problems.map(problem => `The ${platform} bundle ${problem}`);
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'spinwell-bundles-'));
try {
  await runExpoExport(
    [
      ...PLATFORMS.flatMap(platform => ['--platform', platform]),
      // React Native ships no Hermes compiler for Linux on Arm.
      ...(process.platform === 'linux' && process.arch !== 'x64'
        ? ['--no-bytecode']
        : []),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    // The export only embeds this address; nothing connects to it.
    { SPINWELL_API_URL: 'https://api.spinwell.example' },
  );
  for (const platform of PLATFORMS) {
    for (const problem of await listBundleProblems(outputDirectory, platform)) {
      console.error(problem);
      process.exitCode = 1;
    }
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
