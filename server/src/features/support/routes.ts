import type { SUPPORT_ROUTES } from '@workout/core/api/support';
import type { Handlers } from '../../http/routes';
import type { Services } from '../../services';
import { markReplyRead, putMemberMessage, readConversation } from './conversation';
import { closeThread, putReply } from './replies';
import { listThreads } from './threads';

export function createSupportHandlers({ database, consumeRateLimit }: Services): Handlers<keyof typeof SUPPORT_ROUTES> {
  return {
    async getSupportConversation({ caller, input }) {
      await markReplyRead(database, caller.userId);
      return readConversation(database, caller.userId, input.cursor);
    },
    async putSupportMessage({ caller, input }) {
      await consumeRateLimit('supportMessagesPerMember', caller.userId);
      await database.transaction((transaction) => putMemberMessage(transaction, caller.userId, input));
    },
    listThreads: ({ input }) => listThreads(database, input),
    getThreadConversation: ({ input }) => readConversation(database, input.id, input.cursor),
    putReply: ({ caller, input }) => database.transaction((transaction) => putReply(transaction, caller.userId, input)),
    closeThread: ({ caller, input }) =>
      database.transaction((transaction) => closeThread(transaction, caller.userId, input)),
  };
}
