import { join } from 'node:path';
import { readSnapshot } from '@workout/catalog/snapshot';
import { createIntegerTextSchema } from '@workout/core/model/fields';
import * as v from 'valibot';
import { createServer } from './create-server';
import { connectDatabase, migrateDatabase } from './db/database';
import { loadCatalog } from './features/catalog/load-catalog';
import { HOURLY_LIMITS } from './http/rate-limit';

const EnvironmentSchema = v.object(
  {
    DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
    TOKEN_SECRET: v.pipe(v.string(), v.minLength(32, 'must have at least 32 random characters')),
    PORT: v.optional(createIntegerTextSchema({ min: 0, max: 65_535 }), '3000'),
    TRUSTED_PROXIES: v.optional(v.string(), ''),
  },
  'is required',
);

const environment = v.safeParse(EnvironmentSchema, process.env);
if (!environment.success) {
  for (const issue of environment.issues) console.error(`${v.getDotPath(issue)}: ${issue.message}`);
  process.exit(1);
}
const { DATABASE_URL, TOKEN_SECRET, PORT, TRUSTED_PROXIES } = environment.output;

// `npm run build` bundles this file into dist/, beside the three directories named here.
const database = connectDatabase(DATABASE_URL);
await migrateDatabase(database, join(import.meta.dirname, 'migrations'));
await loadCatalog(database, readSnapshot());
const server = await createServer({
  database,
  tokenSecret: TOKEN_SECRET,
  hourlyLimits: HOURLY_LIMITS,
  trustedProxies: TRUSTED_PROXIES.match(/[^,\s]+/g) ?? [],
  mediaDirectory: join(import.meta.dirname, 'media'),
  webAppDirectory: join(import.meta.dirname, 'app'),
  logLevel: 'info',
});
server.addHook('onClose', () => database.$client.end());
await server.listen({ host: '0.0.0.0', port: PORT });

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
