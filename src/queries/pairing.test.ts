import { listAppliances } from '../api/generated';
import { isExpectedAppliance } from './pairing';

jest.mock('../api/generated');

it('recognizes a reset appliance after a failed request for the appliance list', async () => {
  jest
    .mocked(listAppliances)
    .mockRejectedValueOnce(new Error('Network Error'))
    .mockResolvedValueOnce({ data: [] });

  const isExpected = await isExpectedAppliance(
    { status: 'connected', applianceId: null },
    'former-id',
    new AbortController().signal,
  );

  expect(isExpected).toBe(true);
});
