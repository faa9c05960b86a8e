import * as v from 'valibot';
import { DocumentSchema, type DocumentKind } from '../model/document';
import { createArraySchema, createIntegerSchema, createIntegerTextSchema, UuidSchema } from '../model/fields';
import type { Route } from './route';

export const SYNC_LIMITS = { maxPushCount: 50, maxEditIdCount: 16, maxDocumentLength: 250_000, pullPageSize: 200 };

const REVISION_RANGE = { min: 0, max: Number.MAX_SAFE_INTEGER };

export function getDocumentKey({ kind, id }: { kind: DocumentKind; id: string }): string {
  return `${kind}/${id}`;
}

const ChangeSchema = v.object({
  document: v.pipe(
    DocumentSchema,
    v.check(
      (document) => JSON.stringify(document).length <= SYNC_LIMITS.maxDocumentLength,
      `Expected at most ${SYNC_LIMITS.maxDocumentLength} characters of JSON`,
    ),
  ),
  /**
   * Random ids of the local edits that this change contains, newest first. The server ignores a change whose
   * newest edit it has already applied, so a repeated or delayed request never undoes a later edit.
   */
  editIds: createArraySchema(UuidSchema, { min: 1, max: SYNC_LIMITS.maxEditIdCount }),
  /** Set if the device sends an accepted document again after a restore. It replaces only an older version. */
  version: v.optional(createIntegerSchema(REVISION_RANGE)),
});
export type Change = v.InferOutput<typeof ChangeSchema>;

function hasDistinctDocuments(changes: Change[]): boolean {
  return new Set(changes.map(({ document }) => getDocumentKey(document))).size === changes.length;
}

const DocumentVersionSchema = v.object({
  /** The revision at which the stored body was first accepted. */
  version: v.number(),
  /** The edit that wrote the stored body, followed by edits that it has superseded. */
  editIds: v.array(UuidSchema),
});
export type DocumentVersion = v.InferOutput<typeof DocumentVersionSchema>;

const RESPONSE_ENTRIES = {
  documents: v.array(DocumentSchema),
  /** The keys are `kind/id`. */
  versions: v.record(v.string(), DocumentVersionSchema),
  /** The `knownRevision` of the next request. */
  latestRevision: v.number(),
};

const RESTORE_SUMMARY = 'Fails with not_found if the database was restored to a state without `knownRevision`.';

export const SYNC_ROUTES = {
  pushChanges: {
    method: 'POST',
    path: '/sync',
    summary: `Stores a batch of changes atomically and idempotently, and returns the stored document of each ignored change. ${RESTORE_SUMMARY}`,
    access: 'member',
    input: v.object({
      changes: v.pipe(
        createArraySchema(ChangeSchema, { min: 1, max: SYNC_LIMITS.maxPushCount }),
        v.check(hasDistinctDocuments, 'Expected at most one change per document'),
      ),
      knownRevision: v.optional(createIntegerSchema(REVISION_RANGE), 0),
    }),
    output: v.object(RESPONSE_ENTRIES),
  },
  pullDocuments: {
    method: 'GET',
    path: '/sync',
    summary: `Returns a page of the documents that changed after revision \`since\`, tombstones included. ${RESTORE_SUMMARY}`,
    access: 'member',
    input: v.object({
      since: v.optional(createIntegerTextSchema(REVISION_RANGE), '0'),
      knownRevision: v.optional(createIntegerTextSchema(REVISION_RANGE), '0'),
    }),
    output: v.object({ ...RESPONSE_ENTRIES, revision: v.number(), hasMore: v.boolean() }),
  },
} as const satisfies Record<string, Route>;
