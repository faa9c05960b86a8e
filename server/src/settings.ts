import { isIP } from 'node:net';
import { createIntegerTextSchema } from '@workout/core/model/fields';
import { EmailSchema } from '@workout/core/model/user';
import * as v from 'valibot';

const ListSchema = v.pipe(
  v.optional(v.string(), ''),
  v.transform((text): string[] => text.match(/[^,\s]+/g) ?? []),
);

/** The message omits the value, because a URL can hold a password. */
function createUrlSchema(...schemes: string[]): v.GenericSchema<string> {
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  return v.pipe(
    v.string(),
    v.check(
      (url) => prefixes.some((prefix) => url.startsWith(prefix)) && URL.canParse(url) && new URL(url).host !== '',
      `must be a URL that starts with ${prefixes.join(' or ')}`,
    ),
  );
}

function isStrongSecret(secret: string): boolean {
  const isRepetition = /^(.{1,15})\1+$/.test(secret);
  return secret.length >= 32 && new Set(secret).size >= 10 && !isRepetition;
}

function isAddressRange(range: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  const ipVersion = isIP(address);
  if (ipVersion === 0) return ['loopback', 'linklocal', 'uniquelocal'].includes(range);
  return Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}

const SETTING_SCHEMAS = {
  // pg also accepts what is not a valid URL, such as postgres://user@/name?host=/run/postgresql.
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a URL that starts with postgres://')),
  TOKEN_SECRET: v.pipe(v.string(), v.check(isStrongSecret, 'must have at least 32 random characters')),
  SMTP_URL: createUrlSchema('smtps', 'smtp'),
  PUBLIC_URL: v.pipe(
    createUrlSchema('https', 'http'),
    v.transform((url) => new URL(url).origin),
  ),
  OPERATOR_NAME: v.string(),
  OPERATOR_ADDRESS: v.string(),
  OPERATOR_EMAIL: EmailSchema,
  HOST: v.optional(v.string(), '0.0.0.0'),
  PORT: v.optional(createIntegerTextSchema({ min: 0, max: 65_535 }), '3000'),
  TRUSTED_PROXIES: v.pipe(ListSchema, v.everyItem(isAddressRange, 'must list IP addresses or CIDR ranges')),
  FILES_DIRECTORY: v.optional(v.string(), 'data/files'),
  GOOGLE_CLIENT_IDS: ListSchema,
  SENTRY_DSN: v.optional(createUrlSchema('https', 'http')),
};

const S3_SETTING_SCHEMAS = {
  S3_BUCKET_URL: v.pipe(
    createUrlSchema('https', 'http'),
    v.transform((url) => url.replace(/\/$/, '')),
  ),
  S3_ACCESS_KEY_ID: v.string(),
  S3_SECRET_ACCESS_KEY: v.string(),
  S3_REGION: v.optional(v.string(), 'us-east-1'),
};

const DiskSettingsSchema = v.object(SETTING_SCHEMAS, 'is required');
const S3SettingsSchema = v.object({ ...SETTING_SCHEMAS, ...S3_SETTING_SCHEMAS }, 'is required');
export const DatabaseSettingsSchema = v.pick(DiskSettingsSchema, ['DATABASE_URL']);
export type ServerSettings = v.InferOutput<typeof DiskSettingsSchema | typeof S3SettingsSchema>;

/** Exits with one line per invalid environment variable. An empty variable counts as unset. */
export function readSettings<Schema extends v.GenericSchema>(schema: Schema): v.InferOutput<Schema> {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
  const result = v.safeParse(schema, variables, { abortPipeEarly: true });
  if (result.success) return result.output;
  for (const issue of result.issues) console.error(`${v.getDotPath(issue)}: ${issue.message}`);
  process.exit(1);
}

/** One S3 setting makes the others required, so that an incomplete configuration never stores files on disk. */
export function readServerSettings(): ServerSettings {
  const hasS3Setting = Object.keys(S3_SETTING_SCHEMAS).some((name) => process.env[name]);
  return readSettings(hasS3Setting ? S3SettingsSchema : DiskSettingsSchema);
}

function describeRootCause(error: NodeJS.ErrnoException): string | undefined {
  // A refused connection to several addresses is an AggregateError, which has only a code.
  return error.cause instanceof Error ? describeRootCause(error.cause) : error.message || error.code;
}

/** Exits with one line that names the setting if `startupStep` rejects. */
export async function verifySetting(settingName: string, startupStep: Promise<unknown>): Promise<void> {
  await startupStep.catch((error: Error) => {
    console.error(`${settingName}: cannot be used: ${describeRootCause(error)}`);
    process.exit(1);
  });
}
