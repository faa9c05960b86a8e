import type { User } from '@workout/core/model/user';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount, useAppData, type BaseData } from './app-data';
import { useLoaded } from './use-loaded';

/** Returns the signed-in member as last received, so that it is available offline. */
export function useUser(): User | undefined {
  return useStore(useAppData().deviceStore.state, (records) => records.account.user);
}

export function saveUser(data: BaseData, user: User): Promise<void> {
  return data.deviceStore.runTransaction(async (transaction) => {
    const storedUser = await transaction.get('account', 'user');
    // A response can arrive after sign-out.
    if (storedUser?.id === user.id) await transaction.put('account', 'user', user);
  });
}

/** Returns null until the token is read. */
export function useToken(): string | null {
  const account = useAccount();
  const readToken = useCallback(async () => account?.readToken().catch(() => null), [account]);
  return useLoaded(readToken) ?? null;
}
