import { NOTICE_KINDS } from '@workout/core/model/activity';
import { LANGUAGES } from '@workout/core/model/language';
import { REPORT_REASONS, TARGET_TYPES } from '@workout/core/model/report';
import { THREAD_STATUSES } from '@workout/core/model/support';
import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { defineUserReference, users } from './account-tables';
import { CREATION_COLUMN, searchWords, TIMESTAMP_OPTIONS } from './columns';
import { comments, photos } from './community-tables';

const TARGET_COLUMNS = {
  targetType: text({ enum: TARGET_TYPES }).notNull(),
  targetId: uuid().notNull(),
  authorId: defineUserReference(),
};

/** A resolved report stays, so that its reporter cannot hide a restored item again. */
export const reports = pgTable(
  'reports',
  {
    ...TARGET_COLUMNS,
    reporterId: defineUserReference(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    state: text({ enum: ['open', 'resolved'] })
      .notNull()
      .default('open'),
    /** The item's text when an agent restored it. */
    restoredText: text(),
    ...CREATION_COLUMN,
  },
  (table) => [
    primaryKey({ columns: [table.targetType, table.targetId, table.reporterId] }),
    index('reports_by_reporter').on(table.reporterId),
    index('reports_by_author').on(table.authorId),
  ],
);

/** One row per item that awaits an agent's decision. */
export const moderationCases = pgTable(
  'moderation_cases',
  {
    ...TARGET_COLUMNS,
    /** The item's text when the case was opened. Editing or deleting the item does not change it. */
    reportedText: text().notNull().default(''),
    /** That of the first report, which is deleted with its reporter. Null if an agent opened the case. */
    reason: text({ enum: REPORT_REASONS }),
    ...CREATION_COLUMN,
  },
  (table) => [
    primaryKey({ columns: [table.targetType, table.targetId] }),
    index('moderation_cases_by_age').on(table.createdAt, table.targetId),
    index('moderation_cases_by_author').on(table.authorId),
  ],
);

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: defineUserReference(),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    removedText: text().notNull(),
    reason: text({ enum: REPORT_REASONS }),
    ...CREATION_COLUMN,
  },
  (table) => [index('notices_by_recipient').on(table.recipientId, table.createdAt)],
);

/** An entry outlives the accounts and items that it names, without their ids. */
export const agentActions = pgTable(
  'agent_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    action: text().notNull(),
    agentId: uuid().references(() => users.id, { onDelete: 'set null' }),
    memberId: uuid().references(() => users.id, { onDelete: 'set null' }),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'set null' }),
    reason: text({ enum: REPORT_REASONS }),
    ...CREATION_COLUMN,
  },
  (table) => [
    index('agent_actions_by_time').on(table.createdAt, table.id),
    index('agent_actions_by_agent').on(table.agentId),
    index('agent_actions_by_member').on(table.memberId),
    index('agent_actions_by_photo').on(table.photoId),
    index('agent_actions_by_comment').on(table.commentId),
  ],
);

export const supportThreads = pgTable(
  'support_threads',
  {
    id: defineUserReference().primaryKey(),
    status: text({ enum: THREAD_STATUSES }).notNull(),
    statusChangedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    /** The member's language when they last wrote. */
    language: text({ enum: LANGUAGES }).notNull(),
    /** The words of the member's name and latest messages. */
    words: searchWords().notNull(),
    hasUnreadReply: boolean().notNull().default(false),
  },
  (table) => [
    index('support_threads_by_word').using('gin', table.words),
    index('support_threads_by_status').on(table.status, table.statusChangedAt, table.id),
    index('support_threads_by_language').on(table.status, table.language, table.statusChangedAt, table.id),
  ],
);

export const supportMessages = pgTable(
  'support_messages',
  {
    id: uuid().notNull(),
    threadId: defineUserReference(),
    from: text({ enum: ['member', 'agent'] }).notNull(),
    text: text().notNull(),
    attachmentKey: uuid(),
    ...CREATION_COLUMN,
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.id] }),
    index('support_messages_by_time').on(table.threadId, table.createdAt, table.id),
  ],
);
