import { z } from 'zod';

import { listConfiguredProviders } from './auth/providers.js';

const positiveIntegerSchema = z.coerce.number().int().min(1);

const proxyAddressesSchema = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .pipe(
    z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or a CIDR range')),
  );

const environmentSchema = z
  .object({
    DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    TRUSTED_PROXIES: proxyAddressesSchema.optional(),
    PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be an https:// URL' }).optional(),
    APP_REDIRECT_URL: z.url().default('daymoon://auth'),
    GOOGLE_CLIENT_ID: z.string().optional(),
    APPLE_CLIENT_ID: z.string().optional(),
    AUTH_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(30),
    PASSWORD_FAILURES_PER_15_MINUTES: positiveIntegerSchema.default(10),
    INVITES_PER_DAY: positiveIntegerSchema.default(50),
  })
  .refine((values) => values.PUBLIC_URL || !(values.GOOGLE_CLIENT_ID || values.APPLE_CLIENT_ID), {
    path: ['PUBLIC_URL'],
    error: 'is required when GOOGLE_CLIENT_ID or APPLE_CLIENT_ID is set',
  });

/** Returns the parameter of `buildServer`. An empty environment variable counts as unset. */
export function parseConfig(environment) {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: values, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    const messages = error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    trustedProxies: values.TRUSTED_PROXIES ?? false,
    appRedirectUrl: values.APP_REDIRECT_URL,
    providers: listConfiguredProviders(
      { google: values.GOOGLE_CLIENT_ID, apple: values.APPLE_CLIENT_ID },
      values.PUBLIC_URL,
    ),
    rateLimits: {
      authRequestsPerMinute: values.AUTH_REQUESTS_PER_MINUTE,
      passwordFailuresPer15Minutes: values.PASSWORD_FAILURES_PER_15_MINUTES,
      invitesPerDay: values.INVITES_PER_DAY,
    },
  };
}
