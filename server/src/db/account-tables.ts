import { LANGUAGES } from '@workout/core/model/language';
import { sql, type NotNull } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { CREATION_COLUMN, searchWords, TIMESTAMP_OPTIONS } from './columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    emailConfirmedAt: timestamp(TIMESTAMP_OPTIONS),
    passwordHash: text(),
    googleSubject: text().unique('users_google_subject_unique'),
    role: text({ enum: ['member', 'agent'] })
      .notNull()
      .default('member'),
    displayName: text().notNull(),
    nameWords: searchWords().notNull(),
    bio: text().notNull().default(''),
    avatarKey: uuid(),
    /** The language of the device at sign-up. The member's language setting overrides it. */
    deviceLanguage: text({ enum: LANGUAGES }).notNull(),
    /** Null unless the member shares their location. */
    geohash5: text(),
    /** Triggers maintain both counts. */
    followerCount: integer().notNull().default(0),
    followingCount: integer().notNull().default(0),
    lastActiveAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    activityReadAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    termsAcceptedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    suspendedAt: timestamp(TIMESTAMP_OPTIONS),
    /** Set from the request for deletion until the purge. */
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
    ...CREATION_COLUMN,
  },
  (table) => [
    index('users_by_creation').on(table.createdAt, table.id),
    index('users_by_name_prefix').using('gin', sql`list_prefixes(${table.nameWords})`),
    index('users_by_cell')
      .on(table.geohash5, table.lastActiveAt, table.id)
      .where(sql`${table.geohash5} is not null`),
    index('users_by_activity')
      .on(table.lastActiveAt, table.id)
      .where(sql`${table.geohash5} is not null`),
    index('users_suspended')
      .on(table.createdAt, table.id)
      .where(sql`${table.suspendedAt} is not null`),
  ],
);

/** Defines a column whose row is purged together with its user. */
export function defineUserReference(name = ''): NotNull<PgUUIDBuilderInitial<string>> {
  return uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** A token is valid only while its row exists. */
export const signIns = pgTable(
  'sign_ins',
  { id: uuid().primaryKey(), userId: defineUserReference(), ...CREATION_COLUMN },
  (table) => [index('sign_ins_by_user').on(table.userId)],
);

export const codes = pgTable(
  'codes',
  {
    userId: defineUserReference(),
    purpose: text({ enum: ['confirm_email', 'link_google', 'reset_password', 'delete_account'] }).notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

/** The layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
