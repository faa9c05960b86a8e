// The format of everything that is stored on the device. Stored records must stay readable, so a new field is optional.
import type { DocumentVersion } from '@workout/core/api/sync';
import type { ActiveSession } from '@workout/core/model/active-session';
import type { DocumentBodies, DocumentKind } from '@workout/core/model/document';
import type { LocalDate } from '@workout/core/model/local-date';
import type { Audience } from '@workout/core/model/photo';
import type { BarSetup } from '@workout/core/model/plates';
import type { Settings } from '@workout/core/model/settings';
import type { User } from '@workout/core/model/user';
import type { WeightUnit } from '@workout/core/model/weight';
import type { PreparedImage } from '../device/device';
import type { RecordStore, RecordTransaction } from './record-store';

/** Marks a document as having edits that the server has not confirmed. */
export interface OutboxEntry {
  kind: DocumentKind;
  id: string;
  /** Newest first. */
  editIds: string[];
  /** True if the server refused the document as invalid. It is kept, and not sent until it is edited or retried. */
  isRejected: boolean;
  /** Set if the document has no new edit, and is sent again because the server was restored from a backup. */
  version?: number;
}

export interface SyncCursor {
  /** The device has pulled every change up to this revision. */
  pulledRevision: number;
  /** The server's latest revision, as of its last response to a push or a pull. */
  knownRevision: number;
}

export type DraftKind = 'post' | 'support';

/** A post or support message that has not been sent. */
export interface Draft {
  /** Stays the same between attempts, so that a retry cannot send it twice. */
  id: string;
  text: string;
  audience: Audience;
  takenOn?: LocalDate;
  areCommentsOff?: boolean;
  /** Set once the image is uploaded. */
  uploadKey?: string;
}

export type AccountRecords = { [Kind in DocumentKind]: Record<string, DocumentBodies[Kind]> } & {
  outbox: Record<string, OutboxEntry>;
  draft: Partial<Record<DraftKind, Draft>>;
  /** Separate from `draft`, which is written on every keystroke. */
  draftImage: Partial<Record<DraftKind, PreparedImage>>;
  /** The ids of replaced or discarded drafts, which an attempt whose response was lost may have published. */
  withdrawnPost: Record<string, true>;
  local: { activeSession?: ActiveSession; syncCursor?: SyncCursor };
};
export const EMPTY_ACCOUNT_RECORDS: AccountRecords = {
  workout: {},
  session: {},
  plan: {},
  customExercise: {},
  bodyWeight: {},
  share: {},
  setting: {},
  draft: {},
  draftImage: {},
  withdrawnPost: {},
  outbox: {},
  local: {},
};

/** Adds what no screen reads, and what therefore is not loaded at start-up. */
export type StoredAccountRecords = AccountRecords & {
  /** The server's version of each synced document, deleted ones included. */
  version: Record<string, DocumentVersion>;
};
export const ACCOUNT_COLLECTION_NAMES = [
  ...Object.keys(EMPTY_ACCOUNT_RECORDS),
  'version',
] as (keyof StoredAccountRecords)[];

export type AccountStore = RecordStore<AccountRecords, StoredAccountRecords>;
export type AccountTransaction = RecordTransaction<StoredAccountRecords>;

/** Choices that belong to the device and do not sync. Its `Settings` apply to a guest. */
export interface Preferences extends Settings {
  isPlayerSoundOn?: boolean;
  isPlayerVideoOn?: boolean;
  isDetailMuted?: boolean;
  isVoiceOn?: boolean;
  hasRequestedAlerts?: boolean;
  areRemindersOn?: boolean;
  barSetups?: Record<WeightUnit, BarSetup>;
  isLibraryDownloaded?: boolean;
  downloadedExerciseIds?: string[];
}

export type DeviceRecords = { preferences: Preferences; account: { user?: User } };
export const EMPTY_DEVICE_RECORDS: DeviceRecords = { preferences: {}, account: {} };

export type WithId<Body> = Body & { id: string };

export function listWithIds<Body extends object>(records: Record<string, Body>): WithId<Body>[] {
  return Object.entries(records).map(([id, body]) => ({ ...body, id }));
}
