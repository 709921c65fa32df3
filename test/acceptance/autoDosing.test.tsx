import { fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { renderApp } from '../support/renderApp';
import { getStack } from '../support/stack/getStack';

const getDetergentCard = () => within(screen.getByLabelText('Detergent'));

async function openBrandPicker() {
  const stack = await getStack();
  const { owner, appliance } = await stack.createHousehold();
  const app = await renderApp({ user: owner });
  fireEvent.press(await screen.findByRole('button', { name: /^Auto-dosing/ }));
  await screen.findByRole('button', { name: 'Save to washer' });
  fireEvent.press(getDetergentCard().getByRole('button', { name: /^Brand/ }));
  return { app, appliance };
}

function selectBrand(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function enterOtherDose(text) {
  selectBrand(/^Other/);
  fireEvent.changeText(
    screen.getByLabelText('Dose from the bottle (ml)'),
    text,
  );
}

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save to washer' }));
}

it('a brand found without its accent sets its standard dose on the appliance', async () => {
  const { appliance } = await openBrandPicker();
  fireEvent.changeText(screen.getByLabelText('Search brands'), ' CREME ');
  selectBrand(/Crème de Linge/);
  expect(getDetergentCard().getByText('Not saved')).toBeOnTheScreen();

  pressSave();

  expect(await getDetergentCard().findByText('Saved')).toBeOnTheScreen();
  expect((await appliance.getStatus()).doses.detergent).toEqual({
    brandId: 'creme-de-linge',
    mlPerLoad: 28,
  });
});

it('a dose typed with a decimal comma and a unit is saved in whole milliliters', async () => {
  const { appliance } = await openBrandPicker();
  enterOtherDose('22,5 ml');

  pressSave();

  await getDetergentCard().findByText('Saved');
  expect((await appliance.getStatus()).doses.detergent).toEqual({
    brandId: null,
    mlPerLoad: 23,
  });
});

it('a dose outside the limits gets an error and sends no command', async () => {
  const { appliance } = await openBrandPicker();
  enterOtherDose('900');

  pressSave();

  expect(await screen.findByText(/^This washer can dose/)).toBeOnTheScreen();
  expect(await appliance.listCommands()).toEqual([]);
});

it('saving an invalid dose focuses its field', async () => {
  await openBrandPicker();
  enterOtherDose('900');
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  pressSave();

  expect(focus.mock.contexts).toMatchObject([{ props: { value: '900' } }]);
});

it('a dose that the appliance rejects stays unsaved and keeps its input', async () => {
  const { appliance } = await openBrandPicker();
  await appliance.setBehavior({
    commandMode: 'reject',
    rejectReason: 'invalidState',
  });
  enterOtherDose('41');

  pressSave();

  await screen.findByText(/can’t do that right now/);
  expect(getDetergentCard().getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dose from the bottle (ml)')).toHaveDisplayValue(
    '41',
  );
});

it('saving is disabled without a connection', async () => {
  const { app } = await openBrandPicker();
  selectBrand(/Aldermist Ultra/);

  app.setNetworkConnected(false);

  expect(
    await screen.findByRole('button', {
      name: 'Save to washer',
      disabled: true,
    }),
  ).toBeOnTheScreen();
});
