import { hasErrorCode } from '@workout/core/api/errors';
import { toLocalDate } from '@workout/core/model/local-date';
import type { Device, PreparedImage } from '../device/device';
import { useAccountRecords, type Account, type BaseData } from './app-data';
import type { AccountTransaction, Draft, DraftKind } from './records';
import { withdrawPost } from './sync/withdrawn-posts';
import { uploadImage, type ProgressListener } from './uploads';

export function useHasUnsentPhoto(): boolean {
  return useAccountRecords((records) => records.draftImage.post !== undefined);
}

async function mergeDraft(
  account: Account,
  transaction: AccountTransaction,
  kind: DraftKind,
  changes: Partial<Draft>,
): Promise<Draft> {
  const storedDraft = await transaction.get('draft', kind);
  const draft: Draft = { id: account.createUuid(), text: '', audience: 'everyone', ...storedDraft, ...changes };
  await transaction.put('draft', kind, draft);
  return draft;
}

export function updateDraft(account: Account, kind: DraftKind, changes: Partial<Draft>): Promise<Draft> {
  return account.store.runTransaction((transaction) => mergeDraft(account, transaction, kind, changes));
}

export function setDraftImage(account: Account, kind: DraftKind, image: PreparedImage | undefined): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const isReplacement = await transaction.get('draftImage', kind);
    const selectedDate = isReplacement ? undefined : (await transaction.get('draft', kind))?.takenOn;
    // The old id may already be published with the old image, which a repeated request never replaces.
    if (kind === 'post') await withdrawPost(transaction);
    await mergeDraft(account, transaction, kind, {
      id: account.createUuid(),
      takenOn: selectedDate ?? toLocalDate(Date.now()),
      uploadKey: undefined,
    });
    await (image ? transaction.put('draftImage', kind, image) : transaction.delete('draftImage', kind));
  });
}

async function deleteDraft(transaction: AccountTransaction, kind: DraftKind): Promise<void> {
  await transaction.delete('draft', kind);
  await transaction.delete('draftImage', kind);
}

export function discardPostDraft(account: Account): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    await withdrawPost(transaction);
    await deleteDraft(transaction, 'post');
  });
}

function submitDraft(
  { callApi }: Account,
  kind: DraftKind,
  { id, text, uploadKey, ...options }: Draft,
): Promise<unknown> {
  return kind === 'post'
    ? callApi('putPhoto', { id, mediaKey: uploadKey ?? '', caption: text, ...options })
    : callApi('putSupportMessage', { id, text, attachmentKey: uploadKey });
}

/**
 * Sends the draft and returns its id. After a failure the draft stays, and calling this again sends it once.
 * Returns undefined if the draft was discarded or replaced during its upload.
 */
export async function sendDraft(
  device: Device,
  account: Account,
  kind: DraftKind,
  onProgress?: ProgressListener,
): Promise<string | undefined> {
  const { id, uploadKey: storedKey } = await updateDraft(account, kind, {});
  const image = account.store.state.getState().draftImage[kind];

  function runIfUnchanged<Result>(
    task: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result | undefined> {
    return account.store.runTransaction(async (transaction) =>
      (await transaction.get('draft', kind))?.id === id ? task(transaction) : undefined,
    );
  }

  const uploadKey = storedKey ?? (image && (await uploadImage(device, account, image, onProgress)));
  const draft = await runIfUnchanged((transaction) => mergeDraft(account, transaction, kind, { uploadKey }));
  if (!draft) return undefined;
  try {
    await submitDraft(account, kind, draft);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    // Either the post was published and has been deleted since, or its upload expired and must be repeated.
    await runIfUnchanged<unknown>((transaction) =>
      error.fields?.id
        ? deleteDraft(transaction, kind)
        : mergeDraft(account, transaction, kind, { uploadKey: undefined }),
    );
    throw error;
  }
  await runIfUnchanged((transaction) => deleteDraft(transaction, kind));
  return id;
}

export function setDraftText(account: Account, kind: DraftKind, text: string): Promise<Draft> {
  // Repeating a post updates its caption, but repeating a message does nothing, so an edited message is a new one.
  return updateDraft(account, kind, kind === 'post' ? { text } : { text, id: account.createUuid() });
}

/** Android can terminate the app while its camera is open. The photo then becomes the draft of a post. */
export async function recoverPickedPhoto(data: BaseData): Promise<void> {
  const image = await data.device.photos.recoverPhoto?.();
  const account = data.account.getState();
  if (image && account && !account.store.state.getState().draftImage.post) await setDraftImage(account, 'post', image);
}
