import * as v from 'valibot';
import { UuidSchema } from './fields';

/** A member as others see them. */
export const MemberSchema = v.object({ id: UuidSchema, displayName: v.string(), avatarUrl: v.nullable(v.string()) });
export type Member = v.InferOutput<typeof MemberSchema>;

export const MemberProfileSchema = v.object({
  ...MemberSchema.entries,
  bio: v.string(),
  followerCount: v.number(),
  followingCount: v.number(),
  /** True if the caller follows this member. */
  isFollowed: v.boolean(),
});
export type MemberProfile = v.InferOutput<typeof MemberProfileSchema>;

export const DISTANCE_BANDS = ['same_cell', 'neighbouring', 'farther'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];
