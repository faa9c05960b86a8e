import { Fragment, use, useState, type ReactNode } from 'react';
import { AreSessionsLoadedContext, useAccount } from '../../data/app-data';
import { LoadingState } from '../../ui/states';

/** Counts how often a member has left. A guest who signs in does not count, so that their action can continue. */
function useDepartureCount(): number {
  const userId = useAccount()?.userId;
  const [latest, setLatest] = useState({ userId, count: 0 });
  if (latest.userId !== userId) setLatest({ userId, count: latest.count + (latest.userId ? 1 : 0) });
  return latest.count;
}

/** Keeps a screen from taking a loading log for an empty one, and from carrying a member's input to another account. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const departureCount = useDepartureCount();
  return use(AreSessionsLoadedContext) ? <Fragment key={departureCount}>{children}</Fragment> : <LoadingState />;
}
