import { beforeEach, describe, expect, it } from 'vitest';
import { buildSourceForecast } from './fakes/forecastSource.ts';
import { sendConcurrently } from './support/accounts.ts';
import { createUser } from './support/factories.ts';
import { insertSampleLocations } from './support/sampleLocations.ts';
import { startTestServer } from './support/testServer.ts';

const OSAKA_QUERY = 'lat=34.69&lon=135.52';

let server;
let user;
let source;

beforeEach(async () => {
  server = await startTestServer();
  user = await createUser(server);
  source = server.gateways.forecastSource;
});

function getWeather(query = OSAKA_QUERY, instance = server) {
  return instance.request(user, 'GET', `/weather?${query}`);
}

function failSource() {
  source.createResponse = () => Promise.reject(new Error('Connection refused'));
}

/** Returns the function that lets the source answer. */
function holdSource() {
  let releaseSource;
  const response = new Promise(
    resolve => (releaseSource = () => resolve(buildSourceForecast())),
  );
  source.createResponse = () => response;
  return releaseSource;
}

describe('GET /weather', () => {
  it("returns the hours of the coordinates' cell", async () => {
    expect((await getWeather()).body).toEqual({
      lat: 34.7,
      lon: 135.5,
      location: null,
      timeZone: 'Asia/Tokyo',
      fetchedAt: server.clock.now().toISOString(),
      hours: [
        {
          time: '2027-01-11T00:00:00.000Z',
          localTime: '2027-01-11T09:00',
          tempC: 17,
          humidity: 58,
          precipProb: 5,
        },
      ],
    });
  });

  it("applies a clock change in the location's zone to the local times", async () => {
    const times = ['2027-03-28T00:00:00.000Z', '2027-03-28T01:00:00.000Z'];
    const hours = times.map(time => ({
      time,
      tempC: null,
      humidity: null,
      precipProb: null,
    }));
    source.createResponse = async () =>
      buildSourceForecast({ timeZone: 'Europe/London', hours });

    const { body } = await getWeather();

    expect(body.hours.map(hour => hour.localTime)).toEqual([
      '2027-03-28T00:00',
      '2027-03-28T02:00',
    ]);
  });

  it('answers q with its best match', async () => {
    await insertSampleLocations(server.database);

    const { body } = await getWeather('q=paris');

    expect(body).toMatchObject({
      lat: 48.9,
      lon: 2.4,
      location: { name: 'Paris', country: 'France' },
    });
  });

  it('answers 404 for a q without a match', async () => {
    expect(await getWeather('q=nowhere')).toMatchObject({
      status: 404,
      body: { code: 'locationNotFound' },
    });
  });

  it.each([
    '',
    'lat=1',
    'lat=&lon=',
    'lat=91&lon=0',
    'lat=0&lon=NaN',
    'lat=1&lon=1&q=paris',
    'lat=1&lat=2&lon=1',
  ])('refuses the query "%s"', async query => {
    expect(await getWeather(query)).toMatchObject({
      status: 400,
      body: { code: 'invalidRequest' },
    });
  });
});

describe('forecast store', () => {
  it('fetches once per cell, for its center', async () => {
    await getWeather('lat=34.66&lon=-0.04');
    await getWeather('lat=34.74&lon=0.04');
    await getWeather('lat=34.76&lon=0.14');

    expect(source.requestedCoordinates).toHaveLength(2);
    expect(source.requestedCoordinates[1]).toEqual({ lat: 34.8, lon: 0.1 });
  });

  it.each([
    [59, 1],
    [60, 2],
  ])(
    'after %i minutes, has fetched %i times',
    async (minutes, expectedFetchCount) => {
      await getWeather();
      server.clock.advance({ minutes });

      await getWeather();

      expect(source.requestedCoordinates).toHaveLength(expectedFetchCount);
    },
  );

  it('fetches once for concurrent requests on two instances', async () => {
    const instances = [server, await server.startPeer()];
    const releaseSource = holdSource();
    const responses = sendConcurrently(20, index =>
      getWeather(OSAKA_QUERY, instances[index % 2]),
    );
    await expect
      .poll(() => source.requestedCoordinates.length)
      .toBeGreaterThan(0);

    releaseSource();

    expect((await responses).map(({ status }) => status)).toEqual(
      Array(20).fill(200),
    );
    expect(source.requestedCoordinates).toHaveLength(1);
  });

  it('takes over a claim that its instance never released', async () => {
    const abandonedClaim = {
      latTenths: 347,
      lonTenths: 1355,
      isFetching: true,
      nextFetchAt: server.clock.now(),
    };
    await server.database
      .insertInto('forecasts')
      .values(abandonedClaim)
      .execute();

    expect((await getWeather()).status).toBe(200);
  });

  it('serves the stored hours with their age when the source fails', async () => {
    const { body: storedForecast } = await getWeather();
    server.clock.advance({ hours: 5 });
    failSource();

    expect((await getWeather()).body).toEqual(storedForecast);
  });

  it('answers 503 when the source fails and nothing is stored', async () => {
    failSource();

    expect(await getWeather()).toMatchObject({
      status: 503,
      body: { code: 'forecastUnavailable' },
    });
  });

  it('does not store a forecast with an unknown time zone', async () => {
    source.createResponse = async () =>
      buildSourceForecast({ timeZone: 'Nowhere/Unknown' });

    expect((await getWeather()).body.code).toBe('forecastUnavailable');
  });

  it('waits 10 seconds before it retries a failed source', async () => {
    failSource();
    await getWeather();
    await getWeather();
    expect(source.requestedCoordinates).toHaveLength(1);

    server.clock.advance({ seconds: 10 });
    await getWeather();

    expect(source.requestedCoordinates).toHaveLength(2);
  });

  it('names the missing setting when no source is configured', async () => {
    source.isAvailable = false;

    expect((await getWeather()).body).toEqual({
      code: 'forecastUnavailable',
      message: expect.stringContaining('FORECAST_URL'),
    });
  });

  it('deletes only cells that were not requested for three days', async () => {
    await getWeather('lat=1&lon=1');
    server.clock.advance({ days: 4 });
    await getWeather('lat=2&lon=2');

    await server.runPeriodicTasks();

    expect(
      await server.database
        .selectFrom('forecasts')
        .select('latTenths')
        .execute(),
    ).toEqual([{ latTenths: 20 }]);
  });
});
