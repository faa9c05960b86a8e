import { router, type Href } from 'expo-router';
import { createStore } from 'zustand/vanilla';
import { useAppData, type Account } from '../../data/app-data';
import { useRequestErrorToast, useRunWrite } from '../../ui/toast';

/** The action that sent a guest to the sign-in screen. */
export const pendingAction = createStore<{ resume?: (account: Account) => void }>(() => ({}));

/** Returns a function that runs `action` for a member. A guest signs in first, and the action then continues. */
export function useRunAsMember(): (action: (account: Account) => unknown) => void {
  const data = useAppData();
  const runWrite = useRunWrite();
  return function runAsMember(action) {
    const resume = (account: Account): void => runWrite(() => Promise.resolve(action(account)));
    const account = data.account.getState();
    if (account) return resume(account);
    pendingAction.setState({ resume });
    router.navigate('/sign-in');
  };
}

/** Like `useRunAsMember`, for a request to the server. */
export function useRequestAsMember(): (sendRequest: (account: Account) => Promise<unknown>) => void {
  const runAsMember = useRunAsMember();
  const showRequestError = useRequestErrorToast();
  return (sendRequest) => runAsMember((account) => sendRequest(account).catch(showRequestError));
}

/** Like `useRunAsMember`, for opening a screen. */
export function useOpenAsMember(): (href: Href) => void {
  const runAsMember = useRunAsMember();
  return (href) => runAsMember(() => router.navigate(href));
}
