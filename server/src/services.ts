import type { Database } from './db/database';
import type { ConsumeRateLimit } from './http/rate-limit';
import type { FileStore } from './outside/files';
import type { GoogleVerifier } from './outside/google';
import type { SendMail } from './outside/mail';

/** What the features use. */
export interface Services {
  database: Database;
  files: FileStore;
  google: GoogleVerifier;
  sendMail: SendMail;
  consumeRateLimit: ConsumeRateLimit;
  /** Signs tokens, and keys the hashes of codes and rate limits. */
  tokenSecret: string;
  /** The origin in links and mails. */
  publicUrl: string;
  /** The root of the web app, without a trailing slash. */
  webAppUrl: string;
  operator: { name: string; address: string; email: string };
}
