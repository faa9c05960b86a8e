import { DrizzleQueryError } from 'drizzle-orm';

/**
 * The SQLSTATE classes of a failed connection (08), a deadlock (40), exhausted resources (53) and a shutdown (57),
 * and the code of a write to a primary that a failover has demoted (25006).
 */
const TRANSIENT_SQLSTATE_PATTERN = /^((08|40|53|57)\w{3}|25006)$/;
const NETWORK_CODE_PATTERN = /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** pg gives its own connection errors and timeouts no code. */
const CONNECTION_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded|Query read timeout)|is not queryable$/;

/** The message of a DrizzleQueryError contains the bind parameters, which are members' data. */
export function removeQueryParameters(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns true if the query that threw `error` may succeed when it is repeated later. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = removeQueryParameters(error);
  if (!(cause instanceof Error)) return false;
  const { code = '', message, syscall } = cause as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    TRANSIENT_SQLSTATE_PATTERN.test(code) ||
    NETWORK_CODE_PATTERN.test(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message)
  );
}
