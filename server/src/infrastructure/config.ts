import path from 'node:path';
import {z} from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65535);
const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform(list => list.split(',').map(item => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  AUTH_SECRET: z.string().min(32),
  PUBLIC_URL: z.url({protocol: /^https?$/}),
  MEDIA_DIRECTORY: z.string(),
  SUPPORT_EMAIL: z.email(),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z
    .enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'])
    .default('info'),
  TRUSTED_PROXIES: createListSchema(proxyAddressSchema),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must list SHA-256 fingerprints'),
  ),
  REDIS_URL: z.url({protocol: /^rediss?$/}).optional(),
});

const appleEnvironmentSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z.string().includes('BEGIN PRIVATE KEY'),
});

type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {}

/** Treats an empty variable as unset. The error names each variable but never its value. */
function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
) {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
    {
      error: issue => (issue.input === undefined ? 'is required' : undefined),
    },
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new ConfigError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

function loadAppleConfig(environment: Environment) {
  if (
    !Object.keys(appleEnvironmentSchema.shape).some(name => environment[name])
  ) {
    return null;
  }
  const variables = parseEnvironment(appleEnvironmentSchema, environment);
  return {
    clientId: variables.APPLE_CLIENT_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_KEY_ID,
    // Environment files often hold the PEM on one line.
    privateKey: variables.APPLE_PRIVATE_KEY.replaceAll('\\n', '\n'),
  };
}

export function loadDatabaseUrl(environment: Environment) {
  return parseEnvironment(
    environmentSchema.pick({DATABASE_URL: true}),
    environment,
  ).DATABASE_URL;
}

export function loadConfig(environment: Environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    authSecret: variables.AUTH_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    supportEmail: variables.SUPPORT_EMAIL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT ?? null,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    redisUrl: variables.REDIS_URL ?? null,
    apple: loadAppleConfig(environment),
  };
}

export type Config = ReturnType<typeof loadConfig>;
