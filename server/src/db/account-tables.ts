import { LANGUAGES } from '@workout/core/model/language';
import { bigint, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  /** The language of the device at sign-up. The member's language setting overrides it. */
  deviceLanguage: text({ enum: LANGUAGES }).notNull(),
  termsAcceptedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
});

/** A token is valid only while its row exists. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index('sign_ins_user_id_index').on(table.userId)],
);

/** The layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
