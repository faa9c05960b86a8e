import type { SYNC_ROUTES } from '@workout/core/api/sync';
import type { Database } from '../../db/database';
import type { Handlers } from '../../http/routes';
import { pullDocuments } from './pull-documents';
import { pushChanges } from './push-changes';

export function createTrainingHandlers(database: Database): Handlers<keyof typeof SYNC_ROUTES> {
  return {
    pushChanges: ({ caller, input }) => pushChanges(database, caller.userId, input),
    pullDocuments: ({ caller, input }) => pullDocuments(database, caller.userId, input),
  };
}
