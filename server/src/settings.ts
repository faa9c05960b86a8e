import { createIntegerTextSchema } from '@workout/core/model/fields';
import { EmailSchema } from '@workout/core/model/user';
import * as v from 'valibot';

const ListSchema = v.pipe(
  v.optional(v.string(), ''),
  v.transform((text): string[] => text.match(/[^,\s]+/g) ?? []),
);
const RequiredTextSchema = v.pipe(v.string(), v.nonEmpty('is required'));

const SETTING_SCHEMAS = {
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
  TOKEN_SECRET: v.pipe(
    v.string(),
    v.check((secret) => secret.length >= 32 && new Set(secret).size >= 10, 'must have at least 32 random characters'),
  ),
  PORT: v.optional(createIntegerTextSchema({ min: 0, max: 65_535 }), '3000'),
  PUBLIC_URL: v.pipe(
    v.string(),
    v.url('must be a URL'),
    v.regex(/^https?:/, 'must start with https://'),
    v.transform((url) => new URL(url).origin),
  ),
  SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//, 'must be an smtp:// or smtps:// URL')),
  OPERATOR_NAME: RequiredTextSchema,
  OPERATOR_ADDRESS: RequiredTextSchema,
  OPERATOR_EMAIL: EmailSchema,
  FILES_DIRECTORY: v.optional(RequiredTextSchema, 'data/files'),
  GOOGLE_CLIENT_IDS: ListSchema,
  TRUSTED_PROXIES: ListSchema,
  SENTRY_DSN: v.optional(v.string()),
};

export const ServerSettingsSchema = v.object(SETTING_SCHEMAS, 'is required');
export const DatabaseSettingsSchema = v.pick(ServerSettingsSchema, ['DATABASE_URL']);

/** Exits with one line per invalid environment variable. */
export function readSettings<Schema extends v.GenericSchema>(schema: Schema): v.InferOutput<Schema> {
  const result = v.safeParse(schema, process.env, { abortPipeEarly: true });
  if (result.success) return result.output;
  for (const issue of result.issues) console.error(`${v.getDotPath(issue)}: ${issue.message}`);
  process.exit(1);
}
