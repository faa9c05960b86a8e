import { AUDIENCES } from '@workout/core/model/photo';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { defineUserReference } from './account-tables';
import { CREATION_COLUMN } from './columns';

/** A deleted row stays without its text, so that a repeated PUT cannot bring it back. */
const STATE_COLUMN = {
  state: text({ enum: ['visible', 'hidden', 'deleted'] })
    .notNull()
    .default('visible'),
};
const IMAGE_COLUMNS = { width: integer().notNull(), height: integer().notNull(), placeholderColor: text().notNull() };

export const uploads = pgTable(
  'uploads',
  {
    key: uuid().primaryKey(),
    ownerId: defineUserReference(),
    /** A job deletes the files of a `discarded` upload, and of one that is still `unattached` after a day. */
    usage: text({ enum: ['unattached', 'photo', 'avatar', 'support', 'discarded'] })
      .notNull()
      .default('unattached'),
    ...IMAGE_COLUMNS,
    ...CREATION_COLUMN,
  },
  (table) => [
    index('uploads_by_owner').on(table.ownerId),
    index('uploads_unused')
      .on(table.usage, table.createdAt)
      .where(sql`${table.usage} in ('unattached', 'discarded')`),
  ],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    authorId: defineUserReference(),
    mediaKey: uuid().notNull().unique('photos_media_key_unique'),
    ...IMAGE_COLUMNS,
    caption: text().notNull(),
    audience: text({ enum: AUDIENCES }).notNull(),
    takenOn: text(),
    areCommentsOff: boolean().notNull().default(false),
    ...STATE_COLUMN,
    /** Triggers maintain both counts. */
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    /** The bit length of `likeCount`. It changes only at powers of two, so most likes update no index. */
    likeTier: smallint()
      .notNull()
      .generatedAlwaysAs(sql`length(ltrim(like_count::bit(32)::text, '0'))`),
    ...CREATION_COLUMN,
  },
  (table) => [
    index('photos_by_author').on(table.authorId, table.createdAt, table.id),
    index('photos_published_by_author')
      .on(table.authorId, table.createdAt, table.id)
      .where(sql`${table.state} = 'visible' and ${table.audience} = 'everyone'`),
    index('photos_by_tier')
      .on(table.likeTier, table.createdAt, table.id)
      .where(sql`${table.state} = 'visible' and ${table.audience} = 'everyone'`),
  ],
);

const PHOTO_COLUMNS = {
  photoId: uuid()
    .notNull()
    .references(() => photos.id, { onDelete: 'cascade' }),
  /** Copied from the photo, so that the activity list reads one index. */
  photoAuthorId: uuid().notNull(),
};

export const likes = pgTable(
  'likes',
  { ...PHOTO_COLUMNS, userId: defineUserReference(), ...CREATION_COLUMN },
  (table) => [
    // With the user first, one index page tells which photos of a feed the viewer has liked.
    primaryKey({ columns: [table.userId, table.photoId] }),
    index('likes_by_photo').on(table.photoId),
    index('likes_by_recipient').on(table.photoAuthorId, table.createdAt),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    ...PHOTO_COLUMNS,
    authorId: defineUserReference(),
    text: text().notNull(),
    /** True while a block or a suspension hides its author from the photo's. It is then neither shown nor counted. */
    isWithheld: boolean().notNull().default(false),
    ...STATE_COLUMN,
    ...CREATION_COLUMN,
  },
  (table) => [
    index('comments_by_photo').on(table.photoId, table.createdAt, table.id),
    index('comments_by_author').on(table.authorId, table.createdAt),
    index('comments_by_recipient').on(table.photoAuthorId, table.createdAt),
  ],
);

export const follows = pgTable(
  'follows',
  { followerId: defineUserReference(), followeeId: defineUserReference(), ...CREATION_COLUMN },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follows_by_followee').on(table.followeeId, table.createdAt, table.followerId),
    index('follows_by_follower').on(table.followerId, table.createdAt, table.followeeId),
    check('follows_another_member', sql`${table.followerId} <> ${table.followeeId}`),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: defineUserReference(), blockedId: defineUserReference(), ...CREATION_COLUMN },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_by_blocked').on(table.blockedId, table.blockerId),
  ],
);

export const cheers = pgTable(
  'cheers',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: defineUserReference(),
    workoutTitle: text().notNull(),
    ...CREATION_COLUMN,
  },
  (table) => [index('cheers_by_recipient').on(table.recipientId, table.createdAt)],
);
