import type { CallApi } from '@workout/core/api/client';
import { hasErrorCode } from '@workout/core/api/errors';
import type { AccountStore, AccountTransaction } from '../records';

/** Queues the deletion of whatever the post's draft has published. */
export async function withdrawPost(transaction: AccountTransaction): Promise<void> {
  const draft = await transaction.get('draft', 'post');
  if (draft?.uploadKey) await transaction.put('withdrawnPost', draft.id, true);
}

export async function deleteWithdrawnPosts(store: AccountStore, callApi: CallApi): Promise<void> {
  for (const id of Object.keys(store.state.getState().withdrawnPost)) {
    await callApi('deletePhoto', { id }).catch((error: unknown) => {
      if (!hasErrorCode(error, 'not_found')) throw error;
    });
    await store.runTransaction((transaction) => transaction.delete('withdrawnPost', id));
  }
}
