import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = process.cwd();
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'spinwell-prebuild-'));

function findMatches(filePath: string, pattern: RegExp) {
  const contents = readFileSync(path.join(outputDirectory, filePath), 'utf8');
  return Array.from(contents.matchAll(pattern), match => match[1]);
}

beforeAll(() => {
  for (const entry of [
    'app.config.ts',
    'config',
    'package.json',
    'src/assets',
  ]) {
    cpSync(path.join(PROJECT_ROOT, entry), path.join(outputDirectory, entry), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      SPINWELL_API_URL: 'https://api.example.com',
      SPINWELL_SETUP_URL: 'http://10.0.0.1:8080',
    },
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('generated native projects', () => {
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';

  it('request only location, network and vibration in the Android app manifest', () => {
    expect(
      findMatches(manifestPath, /android\.permission\.(\w+)"\/>/g),
    ).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
  });

  it('permit Android cleartext traffic to the set-up host only', () => {
    const [resourceName] = findMatches(
      manifestPath,
      /networkSecurityConfig="@xml\/(\w+)"/g,
    );
    const policyPath = `android/app/src/main/res/xml/${resourceName}.xml`;

    expect(
      findMatches(
        policyPath,
        /<base-config cleartextTrafficPermitted="(\w+)"/g,
      ),
    ).toEqual(['false']);
    expect(findMatches(policyPath, />([^<]+)<\/domain>/g)).toEqual([
      '10.0.0.1',
    ]);
  });

  it('declare only local network and foreground location usage on iOS', () => {
    expect(
      findMatches('ios/Spinwell/Info.plist', /<key>(\w+)UsageDescription</g),
    ).toEqual(['NSLocalNetwork', 'NSLocationWhenInUse']);
  });
});
