import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hasErrorCode } from '@workout/core/api/errors';
import { Activity, useState, type ReactNode } from 'react';
import { ActionLog } from './action-log';
import { callApi, readToken, storeToken, usePolledPages } from './api';
import { SectionButton } from './controls/section-button';
import { useLocation } from './location';
import { Members } from './members';
import { Reports } from './reports';
import { SignIn } from './sign-in';
import { DEFAULT_THREAD_FILTER, Threads } from './threads';

const SECTIONS = { Threads, Reports, Members, Log: ActionLog };

function Workspace({ onSignOut }: { onSignOut: () => void }): ReactNode {
  const { sectionName } = useLocation();
  const currentName = Object.keys(SECTIONS).find((name) => name === sectionName) ?? 'Threads';
  const openCounts: Record<string, number | undefined> = {
    Threads: usePolledPages('listThreads', DEFAULT_THREAD_FILTER).data?.pages[0]?.openCount,
    Reports: usePolledPages('listCases', {}).data?.pages[0]?.openCount,
  };
  return (
    <div className="workspace">
      <header className="row">
        <h1>Workout Exercise</h1>
        <nav className="row">
          {Object.keys(SECTIONS).map((name) => (
            <SectionButton key={name} name={name} isCurrent={name === currentName} openCount={openCounts[name]} />
          ))}
        </nav>
        <button onClick={onSignOut}>Sign out</button>
      </header>
      {Object.entries(SECTIONS).map(([name, Section]) => (
        <Activity key={name} mode={name === currentName ? 'visible' : 'hidden'}>
          <Section />
        </Activity>
      ))}
    </div>
  );
}

export function Console(): ReactNode {
  const [token, setToken] = useState(readToken);
  function changeToken(newToken: string | null): void {
    storeToken(newToken);
    setToken(newToken);
  }

  const [queryClient] = useState(() => {
    const queryCache = new QueryCache({
      onError: (error) =>
        (hasErrorCode(error, 'unauthenticated') || hasErrorCode(error, 'forbidden')) && changeToken(null),
    });
    return new QueryClient({
      queryCache,
      defaultOptions: {
        queries: { retry: false, networkMode: 'always', gcTime: 0 },
        mutations: { networkMode: 'always' },
      },
    });
  });

  function signOut(): void {
    // The tab forgets the token and the drafts even if the server is unreachable.
    callApi('signOut', {}).catch(() => undefined);
    sessionStorage.clear();
    setToken(null);
  }

  return (
    <QueryClientProvider client={queryClient}>
      {token ? <Workspace onSignOut={signOut} /> : <SignIn onSignedIn={changeToken} />}
    </QueryClientProvider>
  );
}
