import * as v from 'valibot';
import { DocumentSchema } from '../model/document';
import { createArraySchema, createIntegerTextSchema, UuidSchema } from '../model/fields';
import type { Route } from './route';

export const SYNC_LIMITS = { maxPushCount: 50, maxEditIdCount: 16, pullPageSize: 200 };

const ChangeSchema = v.object({
  document: DocumentSchema,
  /**
   * Random ids of the local edits that this change contains, newest first. The server ignores a change whose
   * newest edit it has already applied, so a repeated or delayed request never undoes a later edit.
   */
  editIds: createArraySchema(UuidSchema, { min: 1, max: SYNC_LIMITS.maxEditIdCount }),
});
export type Change = v.InferOutput<typeof ChangeSchema>;

function hasDistinctDocuments(changes: Change[]): boolean {
  return new Set(changes.map(({ document }) => `${document.kind}/${document.id}`)).size === changes.length;
}

export const SYNC_ROUTES = {
  pushChanges: {
    method: 'POST',
    path: '/sync',
    summary: 'Stores a batch of changes atomically. Repeating a request has no further effect.',
    access: 'member',
    input: v.object({
      changes: v.pipe(
        createArraySchema(ChangeSchema, { min: 1, max: SYNC_LIMITS.maxPushCount }),
        v.check(hasDistinctDocuments, 'Expected at most one change per document'),
      ),
    }),
    output: v.object({}),
  },
  pullDocuments: {
    method: 'GET',
    path: '/sync',
    summary: 'Returns a page of the documents that changed after revision `since`, tombstones included.',
    access: 'member',
    input: v.object({ since: v.optional(createIntegerTextSchema({ min: 0, max: Number.MAX_SAFE_INTEGER }), '0') }),
    output: v.object({ documents: v.array(DocumentSchema), revision: v.number(), hasMore: v.boolean() }),
  },
} as const satisfies Record<string, Route>;
