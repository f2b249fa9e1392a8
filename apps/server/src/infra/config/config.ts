import { resolve } from 'node:path';
import { z } from 'zod';
import { type Environment, parseEnvironment } from './environment.ts';
import { MIN_SECRET_LENGTH } from './secret.ts';

const PORT_MESSAGE = 'must be a whole number from 0 to 65535';
const path = z.string().transform((value) => resolve(value));
const list = z.string().transform((value) => value.split(/[\s,]+/).filter(Boolean));
const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxies = list.refine(
  (entries) => entries.every((entry) => network.safeParse(entry).success),
  'must list addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8',
);
const origin = z
  .url({ protocol: /^https?$/, error: 'must be an address such as https://dive.example.org', abort: true })
  .refine((url) => new URL(url).pathname === '/', 'must have no path')
  .transform((url) => new URL(url).origin);

const port = z.coerce.number(PORT_MESSAGE).int(PORT_MESSAGE).min(0, PORT_MESSAGE).max(65_535, PORT_MESSAGE);
const origins = list.refine(
  (entries) => entries.every((entry) => /^https?:\/\/(\*\.)?[\w.-]+(:\d+)?$/.test(entry)),
  'must list addresses with no path, such as https://tiles.example.org or https://*.example.org',
);

const settingsSchema = z
  .object({
    PORT: port.default(8080),
    HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: port.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    SHUTDOWN_DELAY_S: z.coerce.number().min(0).max(8).default(0),
    DATA_DIR: path.prefault('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    PUBLIC_URL: origin.optional(),
    TRUST_PROXY: proxies.default([]),
    SECRET: z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`).optional(),
    WEB_DIR: path.optional(),
    MAP_STYLE_URL: z.url({ protocol: /^https?$/, error: 'must be the address of a MapLibre style' }).optional(),
    MAP_ORIGINS: origins.default([]),
    FLAGS_OFF: list.default([]),
    PLATFORM_FEE_PCT: z.coerce.number().min(0).max(100).multipleOf(0.01).default(0),
    DEMO: z.stringbool().default(false),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    metricsPort: env.METRICS_PORT,
    metricsHost: env.METRICS_HOST,
    shutdownDelayS: env.SHUTDOWN_DELAY_S,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    publicUrl: env.PUBLIC_URL,
    trustedProxies: env.TRUST_PROXY,
    secret: env.SECRET,
    webDir: env.WEB_DIR,
    mapStyleUrl: env.MAP_STYLE_URL,
    mapOrigins: env.MAP_ORIGINS,
    flagsOff: env.FLAGS_OFF,
    platformFeePct: env.PLATFORM_FEE_PCT,
    demo: env.DEMO,
    logLevel: env.LOG_LEVEL,
    /** Whether people on other machines can use this server. */
    reachable: env.PUBLIC_URL !== undefined || !/^(localhost|::1|127(\.\d+){3})$/i.test(env.HOST),
  }));

/** What the environment says, before the server has filled in what it leaves open. */
export type Settings = z.output<typeof settingsSchema> & {
  /** For a provider's own variables, read with `parseEnvironment`. */
  env: Environment;
};

export interface Config extends Settings {
  databaseUrl: string;
  /** The origin that links point to: `PUBLIC_URL`, or else the address that the server listens on. */
  publicUrl: string;
  secret: string;
}

export function readSettings(env: Environment): Settings {
  return { ...parseEnvironment(settingsSchema, env), env };
}

/** A flag is declared in its feature's `flags`, and is on unless `FLAGS_OFF` names it. */
export function isFlagOn(settings: Pick<Settings, 'flagsOff'>, name: string): boolean {
  return !settings.flagsOff.includes(name);
}
