import * as v from 'valibot';
import { ActivitySchema } from '../model/activity';
import { createTextSchema, TimestampSchema } from '../model/fields';
import { GeohashSchema } from '../model/geohash';
import { DISTANCE_BANDS, MemberProfileSchema, MemberSchema } from '../model/member';
import { UserSchema } from '../model/user';
import { createPageSchema, CURSOR_FIELD, ID_FIELD, type Route } from './route';

const MemberPageSchema = createPageSchema(MemberSchema);

export const MEMBER_ROUTES = {
  getMember: {
    method: 'GET',
    path: '/members/:id',
    summary: 'Returns the public profile of a member.',
    access: 'optional',
    input: v.object(ID_FIELD),
    output: MemberProfileSchema,
  },
  searchMembers: {
    method: 'GET',
    path: '/members',
    summary: 'Finds members by the beginnings of the words in their names.',
    access: 'member',
    input: v.object({ query: createTextSchema({ min: 1, max: 200 }), ...CURSOR_FIELD }),
    output: MemberPageSchema,
  },
  followMember: {
    method: 'PUT',
    path: '/members/:id/follow',
    summary: 'Follows a member.',
    access: 'community',
    input: v.object(ID_FIELD),
    output: MemberProfileSchema,
  },
  unfollowMember: {
    method: 'DELETE',
    path: '/members/:id/follow',
    summary: 'Stops following a member.',
    access: 'member',
    input: v.object(ID_FIELD),
    output: MemberProfileSchema,
  },
  listFollowers: {
    method: 'GET',
    path: '/members/:id/followers',
    summary: 'Lists the followers of a member, newest first.',
    access: 'member',
    input: v.object({ ...ID_FIELD, ...CURSOR_FIELD }),
    output: MemberPageSchema,
  },
  listFollowing: {
    method: 'GET',
    path: '/members/:id/following',
    summary: 'Lists whom a member follows, newest first.',
    access: 'member',
    input: v.object({ ...ID_FIELD, ...CURSOR_FIELD }),
    output: MemberPageSchema,
  },
  blockMember: {
    method: 'PUT',
    path: '/members/:id/block',
    summary: 'Hides two members from each other, and removes the follows between them.',
    access: 'member',
    input: v.object(ID_FIELD),
    output: v.object({}),
  },
  unblockMember: {
    method: 'DELETE',
    path: '/members/:id/block',
    summary: "Removes the caller's block.",
    access: 'member',
    input: v.object(ID_FIELD),
    output: v.object({}),
  },
  listBlockedMembers: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'Lists the members that the caller has blocked.',
    access: 'member',
    input: v.object(CURSOR_FIELD),
    output: MemberPageSchema,
  },
  shareLocation: {
    method: 'PUT',
    path: '/me/location',
    summary: "Turns location sharing on and stores the caller's cell.",
    access: 'member',
    input: v.object({ geohash: GeohashSchema }),
    output: UserSchema,
  },
  stopSharingLocation: {
    method: 'DELETE',
    path: '/me/location',
    summary: "Turns location sharing off and erases the caller's cell.",
    access: 'member',
    input: v.object({}),
    output: UserSchema,
  },
  listNearbyMembers: {
    method: 'POST',
    path: '/members/nearby',
    summary:
      'Lists members who share their location, by distance band. It is a POST to keep the cell out of URLs and logs.',
    access: 'community',
    input: v.object({ geohash: GeohashSchema, ...CURSOR_FIELD }),
    output: createPageSchema(v.object({ ...MemberSchema.entries, band: v.picklist(DISTANCE_BANDS) })),
  },
  listWorldMembers: {
    method: 'GET',
    path: '/members/world',
    summary: 'Lists members who share their location, most recently active first.',
    access: 'community',
    input: v.object(CURSOR_FIELD),
    output: MemberPageSchema,
  },
  listActivity: {
    method: 'GET',
    path: '/me/activity',
    summary: 'Lists likes, comments, follows, cheers and moderation notices, newest first.',
    access: 'member',
    input: v.object(CURSOR_FIELD),
    output: createPageSchema(ActivitySchema),
  },
  markActivityRead: {
    method: 'PUT',
    path: '/me/activity/read',
    summary: 'Marks the activity up to a time as read.',
    access: 'member',
    input: v.object({ until: TimestampSchema }),
    output: v.object({}),
  },
  getUnread: {
    method: 'GET',
    path: '/me/unread',
    summary: 'Returns the values of the badges. The activity count stops at 100.',
    access: 'member',
    input: v.object({}),
    output: v.object({ activityCount: v.number(), hasSupportReply: v.boolean() }),
  },
} as const satisfies Record<string, Route>;
