import { getSsidAdvice, wifiCredentialsSchema } from './wifiCredentials';

it('spaces and letter case are preserved', () => {
  const credentials = { ssid: ' My Home ', password: ' Pass word ' };
  expect(wifiCredentialsSchema.parse(credentials)).toEqual(credentials);
});

it('the SSID limit counts UTF-8 bytes', () => {
  const isValid = ssid =>
    wifiCredentialsSchema.safeParse({ ssid, password: '' }).success;
  expect(isValid('é'.repeat(16))).toBe(true);
  expect(isValid('é'.repeat(17))).toBe(false);
});

it.each([
  ['Home ', 'starts or ends with a space'],
  ['Sam’s Wi-Fi', 'curly quote mark'],
  ["Sam's Wi-Fi", 'Check the name'],
])('the advice for the SSID %p says %p', (ssid, expectedText) => {
  expect(getSsidAdvice(ssid)).toContain(expectedText);
});
