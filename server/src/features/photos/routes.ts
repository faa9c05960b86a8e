import type { PHOTO_ROUTES } from '@workout/core/api/photos';
import { assertNotSuspended, type Handlers } from '../../http/routes';
import type { Services } from '../../services';
import { deleteComment, listComments, putComment } from './comments';
import { listFollowingPhotos } from './following-feed';
import { setLike } from './likes';
import { listMemberPhotos, readPhoto } from './read-photos';
import { createTopFeed } from './top-feed';
import { deletePhoto, putPhoto } from './write-photos';

export function createPhotoHandlers({ database, consumeRateLimit }: Services): Handlers<keyof typeof PHOTO_ROUTES> {
  const listTopPhotos = createTopFeed(database);
  return {
    async putPhoto({ caller, input }) {
      if (input.audience === 'everyone') assertNotSuspended(caller);
      await database.transaction((transaction) => putPhoto(transaction, caller.userId, input));
      return readPhoto(database, caller, input.id);
    },
    getPhoto: ({ caller, input }) => readPhoto(database, caller, input.id),
    deletePhoto: ({ caller, input }) =>
      database.transaction((transaction) => deletePhoto(transaction, caller.userId, input.id)),
    likePhoto: ({ caller, input }) => setLike(database, caller, input.id, true),
    unlikePhoto: ({ caller, input }) => setLike(database, caller, input.id, false),
    listComments: ({ caller, input }) => listComments(database, caller, input.id, input.cursor),
    async putComment({ caller, input }) {
      await consumeRateLimit('commentsPerMember', caller.userId);
      await putComment(database, caller, input);
    },
    deleteComment: ({ caller, input }) =>
      database.transaction((transaction) => deleteComment(transaction, caller.userId, input.id)),
    listTopPhotos: ({ caller, input }) => listTopPhotos(caller, input.cursor),
    listFollowingPhotos: ({ caller, input }) => listFollowingPhotos(database, caller, input.cursor),
    listMemberPhotos: ({ caller, input }) => listMemberPhotos(database, caller, input.id, input.cursor),
  };
}
