import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';

interface Environment {
  databaseUrl: string;
  serverPort: number;
  appPort: number;
  chromiumPath: string | undefined;
}

/** Returns the settings for development and tests, from the process environment and then from `.env`. */
export function loadEnvironment(): Environment {
  const envFilePath = join(import.meta.dirname, '../.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
  // Like psql, default to the operating system user; pg only reads $USER, which containers often lack.
  process.env.PGUSER ??= userInfo().username;
  return {
    databaseUrl: process.env.DATABASE_URL ?? 'postgres://localhost:5432/workout_exercise',
    serverPort: Number(process.env.PORT ?? 3000),
    appPort: Number(process.env.APP_PORT ?? 8081),
    chromiumPath: process.env.CHROMIUM_PATH,
  };
}
