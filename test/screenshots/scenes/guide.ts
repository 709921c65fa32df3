import type { Scenes } from '../scene';

export const scenes: Scenes = {
  async guide({ stack, app, capture }) {
    const { owner } = await stack.createHousehold();
    await app.open({ user: owner });
    await app.navigate('Tabs', { screen: 'Guide' });
    await capture('tab');
    await app.press('Care symbols');
    await capture('symbols');
    await app.scrollToEnd();
    await capture('symbolsEnd');
    await app.fill('Search symbols', 'microwave');
    await capture('noSymbol');
    await app.fill('Search symbols', 'drying');
    await capture('symbolSearch');
    await app.fill('Search symbols', 'steam');
    await app.press('Iron up to 120°C, no steam');
  },

  async withoutWasher({ stack, app, capture }) {
    await app.open({ user: await stack.createUser() });
    await app.press('Not now');
    await app.navigate('Tabs', { screen: 'Guide' });
    await capture('tab');
    await app.press('Match my label');
    await app.press('Machine wash up to 60°C');
  },

  async washersUnavailable({ stack, app, capture }) {
    const { owner } = await stack.createHousehold();
    await app.failRequests('GET /appliances');
    await app.open({ user: owner });
    await app.navigate('Tabs', { screen: 'Guide' });
    await capture('guide');
    await app.navigate('Tabs', { screen: 'Account' });
  },

  async courseSearch({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await app.open({ user: owner });
    await app.navigate('CourseSearch', { applianceId: appliance.id });
    await capture('all');
    await app.press('Item: Any');
    await capture('items');
    await app.press('Towels');
    await app.press('Goal: Any');
    await app.press('Dry it too');
    await capture('exact');
    await app.press('Item: Towels');
    await app.press('Wool');
  },

  async coursesUnavailable({ stack, app, capture }) {
    const { owner, appliance } = await stack.createHousehold();
    await app.failRequests('GET /courses');
    await app.open({ user: owner });
    await app.navigate('CourseSearch', { applianceId: appliance.id });
    await capture('search');
    await app.navigate('MatchLabel');
    await app.press('Machine wash up to 60°C');
    await capture('label');
    await app.holdRequests('GET /courses');
    await app.press('Retry');
    await capture('labelLoading');
    await app.press('Back');
  },

  async matchLabel({ stack, app, capture }) {
    const { owner } = await stack.createHousehold();
    await app.open({ user: owner });
    await app.navigate('MatchLabel');
    await capture('empty');
    await app.press('Do not wash at home');
    await capture('doNotWash');
    await app.press('Do not tumble dry');
    await app.press('Machine wash up to 30°C, mild');
    await capture('match');
    await app.press(/^(See all|Show) \d+/);
    await capture('allMatches');
    await app.press(/^Easy Care/);
    await capture('withinLabel');
    await app.press('140°F');
    await app.waitForText('Your label allows up to 30°C');
  },
};
