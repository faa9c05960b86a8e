import * as v from 'valibot';
import { createTextSchema, TimestampSchema, UuidSchema } from './fields';
import { LocalDateSchema } from './local-date';
import { MemberSchema } from './member';

export const PHOTO_LIMITS = { caption: { min: 0, max: 300 }, comment: { min: 1, max: 500 } };
export const CaptionSchema = createTextSchema(PHOTO_LIMITS.caption);

export const AUDIENCES = ['everyone', 'only_me'] as const;
export type Audience = (typeof AUDIENCES)[number];

/** The shape of a photo in every response. */
export const PhotoSchema = v.object({
  id: UuidSchema,
  authorId: UuidSchema,
  author: MemberSchema,
  mediaKey: UuidSchema,
  /** Relative to the API origin. */
  url: v.string(),
  width: v.number(),
  height: v.number(),
  /** The mean colour, shown while the image loads. */
  placeholderColor: v.string(),
  caption: v.string(),
  audience: v.picklist(AUDIENCES),
  /** Null unless the author has set it and is the caller. */
  takenOn: v.nullable(LocalDateSchema),
  /** If true, only the author can add comments. */
  areCommentsOff: v.boolean(),
  likeCount: v.number(),
  commentCount: v.number(),
  score: v.number(),
  isLiked: v.boolean(),
  /** Only its author and agents receive a hidden photo. */
  hidden: v.boolean(),
  createdAt: TimestampSchema,
});
export type Photo = v.InferOutput<typeof PhotoSchema>;

export const CommentSchema = v.object({
  id: UuidSchema,
  photoId: UuidSchema,
  author: MemberSchema,
  text: v.string(),
  createdAt: TimestampSchema,
});
export type Comment = v.InferOutput<typeof CommentSchema>;

export const TOP_RANKING = { ageOffsetHours: 2, gravity: 1.5, maxAgeHours: 30 * 24 };

export function computeTopScore(likeCount: number, ageMs: number): number {
  return likeCount / (ageMs / 3_600_000 + TOP_RANKING.ageOffsetHours) ** TOP_RANKING.gravity;
}
