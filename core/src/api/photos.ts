import * as v from 'valibot';
import { createTextSchema, UuidSchema } from '../model/fields';
import { LocalDateSchema } from '../model/local-date';
import { AUDIENCES, CaptionSchema, CommentSchema, PHOTO_LIMITS, PhotoSchema } from '../model/photo';
import { createPageSchema, CURSOR_FIELD, ID_FIELD, type Route } from './route';

const PhotoPageSchema = createPageSchema(PhotoSchema);
const LikeStateSchema = v.pick(PhotoSchema, ['isLiked', 'likeCount']);

export const PHOTO_ROUTES = {
  putPhoto: {
    method: 'PUT',
    path: '/photos/:id',
    summary:
      'Publishes an upload. Repeating it changes only the caption, the audience and, if given, `takenOn` and `areCommentsOff`.',
    access: 'member',
    input: v.object({
      ...ID_FIELD,
      mediaKey: UuidSchema,
      caption: v.optional(CaptionSchema, ''),
      audience: v.picklist(AUDIENCES),
      takenOn: v.optional(v.nullable(LocalDateSchema)),
      areCommentsOff: v.optional(v.boolean()),
    }),
    output: PhotoSchema,
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id',
    summary: 'Returns a photo.',
    access: 'optional',
    input: v.object(ID_FIELD),
    output: PhotoSchema,
  },
  deletePhoto: {
    method: 'DELETE',
    path: '/photos/:id',
    summary: "Deletes the caller's photo with its files, likes and comments.",
    access: 'member',
    input: v.object(ID_FIELD),
    output: v.object({}),
  },
  likePhoto: {
    method: 'PUT',
    path: '/photos/:id/like',
    summary: 'Likes a photo.',
    access: 'community',
    input: v.object(ID_FIELD),
    output: LikeStateSchema,
  },
  unlikePhoto: {
    method: 'DELETE',
    path: '/photos/:id/like',
    summary: "Removes the caller's like.",
    access: 'community',
    input: v.object(ID_FIELD),
    output: LikeStateSchema,
  },
  listComments: {
    method: 'GET',
    path: '/photos/:id/comments',
    summary: 'Lists the comments of a photo, oldest first.',
    access: 'optional',
    input: v.object({ ...ID_FIELD, ...CURSOR_FIELD }),
    output: createPageSchema(CommentSchema),
  },
  putComment: {
    method: 'PUT',
    path: '/comments/:id',
    summary: 'Adds a comment, or fails with comments_off. Repeating it has no further effect.',
    access: 'community',
    input: v.object({ ...ID_FIELD, photoId: UuidSchema, text: createTextSchema(PHOTO_LIMITS.comment) }),
    output: v.object({}),
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Deletes a comment that the caller wrote, or that is on the caller's photo.",
    access: 'member',
    input: v.object(ID_FIELD),
    output: v.object({}),
  },
  listTopPhotos: {
    method: 'GET',
    path: '/feeds/top',
    summary: 'Lists up to 300 photos of the last 30 days by their score at the time of the first page.',
    access: 'optional',
    input: v.object(CURSOR_FIELD),
    output: PhotoPageSchema,
  },
  listFollowingPhotos: {
    method: 'GET',
    path: '/feeds/following',
    summary: 'Lists the photos of followed members, newest first.',
    access: 'member',
    input: v.object(CURSOR_FIELD),
    output: PhotoPageSchema,
  },
  listMemberPhotos: {
    method: 'GET',
    path: '/members/:id/photos',
    summary: 'Lists the photos of a member that the caller may see, newest first.',
    access: 'optional',
    input: v.object({ ...ID_FIELD, ...CURSOR_FIELD }),
    output: PhotoPageSchema,
  },
} as const satisfies Record<string, Route>;
