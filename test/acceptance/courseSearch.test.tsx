import { fireEvent, screen } from '@testing-library/react-native';
import { discardCachedResponses } from '../../src/queries/persistence';
import { pressButton, pressControl, pressTab } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';
import { waitUntil } from '../support/waitUntil';

async function selectCriterion(title: string, label: string) {
  await pressButton(`${title}: Any`);
  await pressControl('radio', label);
}

async function openCourseSearch(modelCode?: string) {
  const stack = await getStack();
  const { owner, appliance } = await stack.createHousehold({ modelCode });
  const app = await renderApp({ user: owner });
  await pressTab('Guide');
  await pressButton('Course Search');
  await screen.findByRole('button', { name: /^Standard,/ });
  return { app, appliance };
}

it('starts a result with the options that fit the criteria', async () => {
  const { appliance } = await openCourseSearch();

  await selectCriterion('Item', 'Towels');
  await selectCriterion('Goal', 'Dry it too');
  await pressButton('Towels, Made for towels, comes out dry, 2 h 30 min');
  await pressButton('Start now');

  await waitUntil(
    async () => (await appliance.getStatus()).state === 'running',
  );
  expect(await appliance.getStatus()).toMatchObject({
    courseId: 'towels',
    options: { dryMinutes: 90 },
  });
});

it('offers the nearest safe courses when wool is to be dried', async () => {
  await openCourseSearch();

  await selectCriterion('Item', 'Wool');
  await selectCriterion('Goal', 'Dry it too');

  expect(screen.getByText('No exact match')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Wool & Hand Wash, .*air dry it/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Auto Wash & Dry')).toBeNull();
});

it('marks a result as needing a download until the appliance holds it', async () => {
  const { appliance } = await openCourseSearch();
  await selectCriterion('Item', 'Jackets');
  await screen.findByRole('button', {
    name: /^Down Jacket,.*, Download first$/,
  });

  await appliance.setStatus({ downloadedCourseId: 'down-jacket' });

  expect(
    await screen.findByRole('button', { name: /^Down Jacket,.*(min| h)$/ }),
  ).toBeOnTheScreen();
});

it('omits a course that the model cannot run', async () => {
  await openCourseSearch('SW-T300');

  await selectCriterion('Item', 'Sportswear');

  expect(screen.getByRole('button', { name: /^Easy Care,/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Sportswear,/ })).toBeNull();
});

it('searches the cached courses without a connection', async () => {
  const { app } = await openCourseSearch();
  await app.setNetworkConnected(false);

  await selectCriterion('Item', 'Denim');

  expect(
    screen.getByRole('button', { name: /^Denim, Made for denim/ }),
  ).toBeOnTheScreen();
});

it('becomes available on Retry after the appliance list failed to load', async () => {
  const { owner } = await (await getStack()).createHousehold();
  const app = await renderApp({ user: owner });
  await app.quit();
  await discardCachedResponses();
  app.setServerMode('refuse');
  await app.launch();
  await pressTab('Guide');
  await screen.findByText(/^Your washers didn’t load/);
  app.setServerMode('forward');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await pressButton('Course Search');

  expect(await screen.findByText('Soil level')).toBeOnTheScreen();
});
