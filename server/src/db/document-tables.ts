import {
  bigint,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { defineUserReference } from './account-tables';
import { CREATION_COLUMN } from './columns';

/**
 * The latest revision of each member. A push advances it in its own transaction, and the row lock makes
 * revisions commit in order. A bare timestamp or a sequence would let a pull skip a slow transaction.
 */
export const revisionCounters = pgTable('revision_counters', {
  userId: defineUserReference().primaryKey(),
  revision: bigint({ mode: 'number' }).notNull(),
});

/** Every value that a member's counter has had. A device that knows another value has seen writes that were lost. */
export const revisionHistory = pgTable(
  'revision_history',
  { userId: defineUserReference('user_id'), revision: bigint({ mode: 'number' }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.revision] })],
);

const documentColumns = {
  userId: defineUserReference('user_id'),
  id: text().notNull(),
  revision: bigint({ mode: 'number' }).notNull(),
  /** The revision at which `body` was first accepted. Unlike `revision`, it survives being sent again. */
  version: bigint({ mode: 'number' }).notNull().default(0),
  /** Null is a tombstone. */
  body: jsonb(),
  /** The edit that wrote `body`, followed by edits that it has superseded. */
  editIds: uuid().array().notNull(),
};

/** The primary key includes the owner, so equal ids of two members never address the same row. */
function defineDocumentKeys(table: Record<keyof typeof documentColumns, ExtraConfigColumn>): PgTableExtraConfigValue[] {
  return [primaryKey({ columns: [table.userId, table.id] }), index().on(table.userId, table.revision)];
}

export const workouts = pgTable('workouts', documentColumns, defineDocumentKeys);
export const sessions = pgTable('sessions', documentColumns, defineDocumentKeys);
export const plans = pgTable('plans', documentColumns, defineDocumentKeys);
export const customExercises = pgTable('custom_exercises', documentColumns, defineDocumentKeys);
export const bodyWeights = pgTable('body_weights', documentColumns, defineDocumentKeys);
export const settings = pgTable('settings', documentColumns, defineDocumentKeys);

/** A link has only the id. It belongs to the first member who synced that id. */
export const shares = pgTable('shares', { ...documentColumns, ...CREATION_COLUMN }, (table) => [
  ...defineDocumentKeys(table),
  index('shares_by_link').on(table.id, table.createdAt),
]);

/** The links of purged accounts. Without this, the next member to sync such an id would own its link. */
export const retiredLinks = pgTable('retired_links', { id: text().primaryKey() });

export const TABLE_BY_KIND = {
  workout: workouts,
  session: sessions,
  plan: plans,
  customExercise: customExercises,
  bodyWeight: bodyWeights,
  share: shares,
  setting: settings,
};
