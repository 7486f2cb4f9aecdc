import { z } from 'zod';

import { StartupError } from './startupError';

export const portSchema = z.coerce.number('a port from 0 to 65535').int().min(0).max(65535);
const rateLimitSchema = z.coerce.number('a positive number of requests a minute').int().min(1);
const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'an address such as https://roamwell.example.com' })
  .overwrite((url) => url.replace(/\/+$/, ''));
const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** A /0 range would let any client choose its own address. */
function isAddressRange(text: string): boolean {
  return addressRangeSchema.safeParse(text.trim()).success && !text.trim().endsWith('/0');
}

/** A comma separates two addresses only before a scheme, since a password may contain one. */
export function splitUrlList(urlList: string): string[] {
  return urlList.split(/\s*,\s*(?=\w+:\/\/)/);
}

function createUrlListSchema(protocol: RegExp, exampleUrl: string): z.ZodString {
  const urlSchema = z.url({ protocol, hostname: /^[^,]+$/ });
  return z
    .string()
    .refine(
      (urlList) => splitUrlList(urlList).every((url) => urlSchema.safeParse(url).success),
      `an address such as ${exampleUrl}, or several separated by commas`,
    );
}

/** Each key is read from the environment variable of the same name in CONSTANT_CASE. */
export const settingsSchema = z.object({
  databaseUrl: z
    .string('an address such as postgres://user:password@host:5432/roamwell')
    .regex(/^postgres(ql)?:\/\//),
  databaseTimeoutMs: z.coerce
    .number('a number of milliseconds from 1000 to 600000')
    .int()
    .min(1000)
    .max(600_000)
    .default(10_000),
  publicUrl: httpUrlSchema,
  smtpUrl: z.url({ protocol: /^smtps?$/, error: 'an address such as smtps://user:password@host' }),
  mailFrom: z.string('a sender such as "Roamwell <alerts@example.com>"').includes('@'),
  host: z.string().default('127.0.0.1'),
  port: portSchema.default(3000),
  mqttPort: portSchema.default(1883),
  mqttTlsCertFile: z.string().optional(),
  mqttTlsKeyFile: z.string().optional(),
  mqttTlsProxy: z.stringbool('true or false').optional(),
  trustedProxies: z
    .string()
    .refine(
      (list) => list.split(',').every(isAddressRange),
      "your proxies' IP addresses or CIDR ranges, separated by commas",
    )
    .optional(),
  internalHost: z.string().default('127.0.0.1'),
  internalPort: portSchema.optional(),
  rabbitmqUrl: createUrlListSchema(/^amqps?$/, 'amqps://user:password@host').optional(),
  rabbitmqManagementUrl: createUrlListSchema(/^https?$/, 'https://host:15671').optional(),
  logLevel: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
  userRateLimit: rateLimitSchema.default(600),
  addressRateLimit: rateLimitSchema.default(30),
  ingestBatchSize: z.coerce.number('a positive number of messages').int().min(1).default(500),
  ingestConcurrency: z.coerce.number('a number from 1 to 10').int().min(1).max(10).default(2),
  webRoot: z.string().optional(),
  adviceModelUrl: z
    .url({ protocol: /^https?$/, error: 'an address such as http://127.0.0.1:11434/v1' })
    .optional(),
  adviceModelName: z.string().default('default'),
  adviceModelApiKey: z.string().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

function getVariableName(key: PropertyKey): string {
  return String(key).replace(/[A-Z]/g, '_$&').toUpperCase();
}

/** Reads `schema` from `environment`, where an empty variable counts as unset. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv = process.env,
): z.infer<Schema> {
  const values = Object.fromEntries(
    Object.keys(schema.shape).map((key) => [
      key,
      environment[getVariableName(key)]?.trim() || undefined,
    ]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  const problem = values[String(path[0])] === undefined ? 'missing' : 'invalid';
  throw new StartupError(`${getVariableName(path[0])} is ${problem}: set it to ${message}.`);
}
