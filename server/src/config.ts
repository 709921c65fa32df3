import { z } from 'zod';

// `fetch` refuses a URL with credentials, and quotes them in its error.
const httpUrlSchema = z
  .url({ protocol: /^https?$/ })
  .refine(
    url => !/^https?:\/\/[^/?#]*@/i.test(url),
    'must not contain credentials',
  );
const portSchema = z.coerce.number().int().min(0).max(65_535);
const commaListSchema = z
  .string()
  .default('')
  .transform(text =>
    text
      .split(',')
      .map(item => item.trim())
      .filter(Boolean),
  );

/** The names are ranges that Fastify's `trustProxy` knows. */
const proxySchema = z.union(
  [
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
  ],
  'must be an IP address or a CIDR range',
);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  DATABASE_TIMEOUT_SECONDS: z.coerce
    .number()
    .int()
    .min(1)
    .max(3_600)
    .default(15),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600),
  LOG_LEVEL: z
    .enum(['fatal', 'error', 'warn', 'info', 'debug', 'silent'])
    .default('info'),
  CORS_ORIGINS: commaListSchema,
  TRUSTED_PROXIES: commaListSchema.pipe(z.array(proxySchema)),
  PUSH_RELAY_URL: httpUrlSchema.optional(),
  PUSH_RELAY_TOKEN: z.string().optional(),
  PUSH_IOS_TOPIC: z.string().optional(),
  RETAILER_URL: httpUrlSchema.optional(),
  RETAILER_API_KEY: z.string().optional(),
  FORECAST_URL: httpUrlSchema.optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
});

export type Config = ReturnType<typeof loadConfig>;

/** Validates the environment. A variable that is set to the empty string counts as unset. */
export function loadConfig(environment: Record<string, string | undefined>) {
  const setVariables = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  const values = result.data;
  return {
    database: { url: values.DATABASE_URL, poolSize: values.DATABASE_POOL_SIZE },
    databaseTimeoutMs: values.DATABASE_TIMEOUT_SECONDS * 1_000,
    host: values.HOST,
    port: values.PORT,
    metrics: { host: values.METRICS_HOST, port: values.METRICS_PORT },
    requestsPerMinute: values.REQUESTS_PER_MINUTE,
    logLevel: values.LOG_LEVEL,
    corsOrigins: values.CORS_ORIGINS,
    trustedProxies: values.TRUSTED_PROXIES,
    pushRelay: {
      url: values.PUSH_RELAY_URL,
      accessToken: values.PUSH_RELAY_TOKEN,
      iosTopic: values.PUSH_IOS_TOPIC,
    },
    retailer: { url: values.RETAILER_URL, apiKey: values.RETAILER_API_KEY },
    forecast: { url: values.FORECAST_URL },
    mail: { url: values.SMTP_URL, from: values.MAIL_FROM },
  };
}
