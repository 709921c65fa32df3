import type { SceneContext, Scenes } from '../scene';

async function openHome({ stack, app }: SceneContext) {
  const { owner } = await stack.createHousehold();
  await app.open({ user: owner });
  await app.waitForText('Drying weather');
}

async function chooseCity({ app }: SceneContext, name: string) {
  await app.fill('City or postcode', name);
  await app.press(new RegExp(`^${name}, `));
}

async function openForecast(context: SceneContext, cityName: string) {
  await openHome(context);
  await context.app.navigate('Weather');
  await chooseCity(context, cityName);
  await context.app.waitForText('Drying hours');
}

async function changeCity(context: SceneContext, name: string) {
  await context.app.press('Change location');
  await chooseCity(context, name);
  await context.app.waitForText(name);
}

export const scenes: Scenes = {
  async location(context) {
    const { app, capture } = context;
    await openHome(context);
    await app.navigate('Weather');
    await capture('empty');
    await app.press('Use my current location');
    await app.waitForText('Location access is off');
    await capture('denied');
    await app.fill('City or postcode', 'Springfield');
    await app.waitForText('Illinois, United States');
    await capture('choices');
    await app.fill('City or postcode', 'Atlantis');
    await app.waitForText('No place found');
    await capture('noMatch');
    await app.goOffline();
    await app.fill('City or postcode', 'Osaka');
    await app.waitForText('No connection');
  },

  async verdict(context) {
    const { app, capture } = context;
    await openForecast(context, 'Osaka');
    await capture('good');
    await app.press('Change location');
    await capture('changeLocation');
    await app.press('Back');
    await app.press('Tomorrow');
    await capture('indoor');
    await app.press('Today');
    await changeCity(context, 'London');
    await capture('fair');
    await changeCity(context, 'São Paulo');
    await capture('unknown');
    await app.scrollToEnd();
  },

  async plan(context) {
    const { stack, app, capture } = context;
    await stack.advanceTime({ hours: 4, minutes: 30 });
    await openForecast(context, 'Osaka');
    await app.press('Plan a wash for this weather');
    await app.waitForText(/after today’s drying hours/);
    await capture('tooLate');
    await stack.advanceTime({ hours: 1 });
    await app.navigate('Tabs', { screen: 'Home' });
    await app.navigate('Weather');
    await app.press('Today');
    await app.waitForText('Today’s drying hours are over.');
  },

  async strip(context) {
    await openForecast(context, 'Osaka');
    await context.app.press('Back');
    await context.app.waitForText('Dry outside today');
  },

  async loading(context) {
    await openHome(context);
    await context.app.holdRequests('GET /weather');
    await context.app.navigate('Weather');
    await chooseCity(context, 'Osaka');
  },

  async unavailable(context) {
    await context.stack.setForecastBehavior('fail');
    await openHome(context);
    await context.app.navigate('Weather');
    await chooseCity(context, 'Osaka');
    await context.app.waitForText(/The forecast is unavailable/);
  },

  async stale(context) {
    const { stack, app, capture } = context;
    await openForecast(context, 'Osaka');
    await app.press('Back');
    await app.goOffline();
    await stack.advanceTime({ hours: 3 });
    await app.navigate('Weather');
    await app.waitForText(/Showing the forecast as of/);
    await capture('offline');
    await app.press('Back');
    await stack.advanceTime({ days: 4 });
    await app.navigate('Weather');
    await app.waitForText('This forecast is out of date');
  },
};
