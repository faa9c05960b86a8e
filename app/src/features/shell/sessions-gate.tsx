import { use, type ReactNode } from 'react';
import { AreSessionsLoadedContext } from '../../data/app-data';
import { LoadingState } from '../../ui/states';

/** Keeps a screen from taking a log that is still loading for an empty one. */
export function SessionsGate({ children }: { children: ReactNode }): ReactNode {
  return use(AreSessionsLoadedContext) ? children : <LoadingState />;
}
