import type { MODERATION_ROUTES } from '@workout/core/api/moderation';
import type { Handlers } from '../../http/routes';
import type { Services } from '../../services';
import { listAgentActions, listCases, listModeratedMembers } from './agent-lists';
import { hideItem, removeItem, restoreItem, setSuspension } from './decisions';
import { readMemberRecord } from './member-record';
import { createReport } from './reports';

export function createModerationHandlers({
  database,
  consumeRateLimit,
}: Services): Handlers<keyof typeof MODERATION_ROUTES> {
  return {
    async createReport({ caller, input }) {
      await consumeRateLimit('reportsPerMember', caller.userId);
      await database.transaction((transaction) => createReport(transaction, caller, input));
    },
    listCases: ({ caller, input }) => listCases(database, caller, input.cursor),
    hideItem: ({ caller, input }) => database.transaction((transaction) => hideItem(transaction, caller, input)),
    removeItem: ({ caller, input }) => database.transaction((transaction) => removeItem(transaction, caller, input)),
    restoreItem: ({ caller, input }) => database.transaction((transaction) => restoreItem(transaction, caller, input)),
    listModeratedMembers: ({ input }) => listModeratedMembers(database, input),
    getModeratedMember: ({ input }) => readMemberRecord(database, input.id),
    suspendMember: ({ caller, input }) =>
      database.transaction((transaction) => setSuspension(transaction, caller, input.id, input.reason)),
    reinstateMember: ({ caller, input }) =>
      database.transaction((transaction) => setSuspension(transaction, caller, input.id, undefined)),
    listAgentActions: ({ input }) => listAgentActions(database, input),
  };
}
