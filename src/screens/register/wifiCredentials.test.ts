import { wifiCredentialsSchema } from './wifiCredentials';

test('spaces and letter case are preserved', () => {
  const credentials = { ssid: ' My Home ', password: ' Pass word ' };
  expect(wifiCredentialsSchema.parse(credentials)).toEqual(credentials);
});

test('the SSID limit counts UTF-8 bytes', () => {
  const isValid = ssid =>
    wifiCredentialsSchema.safeParse({ ssid, password: '' }).success;
  expect(isValid('é'.repeat(16))).toBe(true);
  expect(isValid('é'.repeat(17))).toBe(false);
});
