import Fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createForecastSource } from '../src/gateways/forecastSource.ts';

const LONDON = { lat: 51.5, lon: -0.1 };

function buildResponse(hourlyOverrides = {}) {
  return {
    timezone: 'Europe/London',
    utc_offset_seconds: 3600,
    hourly: {
      time: ['2027-10-31T00:00', '2027-10-31T09:00'],
      temperature_2m: [9.5, 11],
      relative_humidity_2m: [80, 65],
      precipitation_probability: [10, 0],
      ...hourlyOverrides,
    },
  };
}

async function startUpstream({
  status = 200,
  body = buildResponse() as object,
} = {}) {
  const queries: unknown[] = [];
  const upstream = Fastify();
  upstream.get('/v1/forecast', (request, reply) => {
    queries.push(request.query);
    return reply.status(status).send(body);
  });
  const address = await upstream.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => upstream.close());
  return {
    queries,
    source: createForecastSource({ url: `${address}/v1/forecast?apikey=key` }),
  };
}

describe('createForecastSource', () => {
  it("requests three days in the location's zone and keeps the configured parameters", async () => {
    const { source, queries } = await startUpstream();

    await source.fetchForecast(LONDON);

    expect(queries).toEqual([
      {
        apikey: 'key',
        latitude: '51.5',
        longitude: '-0.1',
        hourly: 'temperature_2m,relative_humidity_2m,precipitation_probability',
        timezone: 'auto',
        forecast_days: '3',
      },
    ]);
  });

  it("converts every hour with the response's fixed offset, also after a clock change", async () => {
    const { source } = await startUpstream();

    expect(await source.fetchForecast(LONDON)).toEqual({
      timeZone: 'Europe/London',
      hours: [
        {
          time: '2027-10-30T23:00:00.000Z',
          tempC: 9.5,
          humidity: 80,
          precipProb: 10,
        },
        {
          time: '2027-10-31T08:00:00.000Z',
          tempC: 11,
          humidity: 65,
          precipProb: 0,
        },
      ],
    });
  });

  it.each([[[10, null]], [[10]], [[10, 140]]])(
    'reads the second of the probabilities %j as null',
    async values => {
      const { source } = await startUpstream({
        body: buildResponse({ precipitation_probability: values }),
      });

      const { hours } = await source.fetchForecast(LONDON);

      expect(hours.map(hour => hour.precipProb)).toEqual([10, null]);
    },
  );

  it('rejects an error status', async () => {
    const { source } = await startUpstream({
      status: 429,
      body: { error: true },
    });

    await expect(source.fetchForecast(LONDON)).rejects.toThrow(
      'HTTP status 429',
    );
  });

  it('rejects a response without hours', async () => {
    const { source } = await startUpstream({
      body: buildResponse({ time: [] }),
    });

    await expect(source.fetchForecast(LONDON)).rejects.toThrow('hourly');
  });

  it('is unavailable without a URL', async () => {
    const source = createForecastSource({ url: undefined });

    expect(source.isAvailable).toBe(false);
    await expect(source.fetchForecast(LONDON)).rejects.toThrow('FORECAST_URL');
  });
});
