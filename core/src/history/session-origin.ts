import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { SlugSchema, TimestampSchema, UuidSchema } from '../model/fields';

const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:?\d\d)$/;

/** A spreadsheet can respell a timestamp or drop its offset, which is zero in the exported file. */
const RespelledTimestampSchema = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.transform((text) => parseISO(UTC_OFFSET_PATTERN.test(text) ? text : `${text}Z`).toJSON()),
  TimestampSchema,
);

/** What only this app's own export says about a session. */
export const SessionOriginSchema = v.pipe(
  v.object({
    sessionId: UuidSchema,
    workoutId: v.optional(v.pipe(v.string(), v.toLowerCase(), SlugSchema)),
    startedAt: RespelledTimestampSchema,
    endedAt: RespelledTimestampSchema,
  }),
  v.check(({ startedAt, endedAt }) => endedAt >= startedAt),
);
export type SessionOrigin = v.InferOutput<typeof SessionOriginSchema>;
