import { createAppConfig } from './createAppConfig';
import { readReleaseSettings } from './readReleaseSettings';

const API_URL = 'https://api.example.com';

function createReleaseConfig(overrides = {}) {
  return createAppConfig(
    readReleaseSettings({ SPINWELL_API_URL: API_URL, ...overrides }),
  );
}

describe('release configuration', () => {
  it('passes the API URL and the default set-up URL to the app', () => {
    expect(createReleaseConfig().extra).toEqual({
      apiUrl: API_URL,
      setupUrl: 'http://192.168.4.1',
    });
  });

  it('removes a trailing slash from both URLs', () => {
    const { extra } = createReleaseConfig({
      SPINWELL_API_URL: `${API_URL}/`,
      SPINWELL_SETUP_URL: 'http://10.0.0.1/',
    });

    expect(extra).toEqual({ apiUrl: API_URL, setupUrl: 'http://10.0.0.1' });
  });

  it.each([undefined, '', 'api.example.com', 'http://api.example.com'])(
    'rejects the API URL %p',
    apiUrl => {
      expect(() => createReleaseConfig({ SPINWELL_API_URL: apiUrl })).toThrow(
        'SPINWELL_API_URL must be the https URL',
      );
    },
  );

  it('rejects a set-up URL without a scheme', () => {
    expect(() =>
      createReleaseConfig({ SPINWELL_SETUP_URL: '10.0.0.1' }),
    ).toThrow('SPINWELL_SETUP_URL must be');
  });

  it('limits the iOS cleartext exception to the set-up host', () => {
    const { ios } = createReleaseConfig({
      SPINWELL_SETUP_URL: 'http://10.0.0.1:8080',
    });

    const transportSecurity = ios?.infoPlist?.NSAppTransportSecurity;
    expect(transportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(Object.keys(transportSecurity.NSExceptionDomains)).toEqual([
      '10.0.0.1',
    ]);
  });

  it('passes the Firebase client file to the Android build', () => {
    const { android } = createReleaseConfig({
      SPINWELL_GOOGLE_SERVICES_FILE: '/keys/google-services.json',
    });

    expect(android?.googleServicesFile).toBe('/keys/google-services.json');
  });
});
