import type { RouteInput } from '@workout/core/api/contract';
import { LANGUAGES } from '@workout/core/model/language';
import { THREAD_STATUSES } from '@workout/core/model/support';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { usePolledPages } from './api';
import { PagedItems } from './controls/paged-items';
import { Conversation, type Thread } from './conversation';

export const DEFAULT_THREAD_FILTER: RouteInput<'listThreads'> = { status: 'open', query: '' };

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

function formatAge(timestamp: string, now: number): string {
  const minutes = Math.max(0, Math.floor((now - Date.parse(timestamp)) / 60_000));
  if (minutes < 60) return `${minutes} min`;
  return minutes < 48 * 60 ? `${Math.floor(minutes / 60)} h` : `${Math.floor(minutes / (24 * 60))} d`;
}

function revealRow(row: HTMLElement | null): void {
  row?.scrollIntoView({ block: 'nearest' });
}

export function Threads(): ReactNode {
  const [filter, setFilter] = useState(DEFAULT_THREAD_FILTER);
  const [selectedThread, setSelectedThread] = useState<Thread>();
  const query = usePolledPages('listThreads', filter);
  const threads = query.data?.pages.flatMap((page) => page.items) ?? [];

  const moveSelection = useEffectEvent((event: KeyboardEvent): void => {
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];
    if (!event.altKey || !step) return;
    event.preventDefault();
    // An answered thread has left the list, so the next one is the longest waiting.
    const index = threads.findIndex(({ id }) => id === selectedThread?.id);
    setSelectedThread(threads[index + step] ?? selectedThread);
  });
  // On the window, because nothing has the focus after a thread is closed.
  useEffect(() => {
    addEventListener('keydown', moveSelection);
    return () => removeEventListener('keydown', moveSelection);
  }, []);

  return (
    <main className="split">
      <section className="sidebar" aria-label="Threads">
        <div className="row filters">
          <input
            type="search"
            className="wide"
            aria-label="Search"
            placeholder="Search names and messages"
            maxLength={200}
            value={filter.query}
            onChange={(event) => setFilter({ ...filter, query: event.target.value })}
            autoFocus
          />
          <select
            aria-label="Status"
            onChange={(event) => setFilter({ ...filter, status: THREAD_STATUSES[event.target.selectedIndex] })}
          >
            {THREAD_STATUSES.map((status) => (
              <option key={status}>{status}</option>
            ))}
          </select>
          <select
            aria-label="Language"
            onChange={(event) =>
              setFilter({ ...filter, language: LANGUAGES.find((tag) => tag === event.target.value) })
            }
          >
            <option value="">All languages</option>
            {LANGUAGES.map((tag) => (
              <option key={tag} value={tag}>
                {languageNames.of(tag)}
              </option>
            ))}
          </select>
        </div>
        <PagedItems
          query={query}
          emptyText="No threads"
          renderItem={(thread) => (
            <button
              key={thread.id}
              ref={thread.id === selectedThread?.id ? revealRow : undefined}
              className="list-row"
              aria-current={thread.id === selectedThread?.id}
              onClick={() => setSelectedThread(thread)}
            >
              <strong>{thread.displayName}</strong>
              <small>
                {thread.isSuspended && 'suspended · '}
                {`${thread.language} · ${formatAge(thread.statusChangedAt, query.dataUpdatedAt)}`}
              </small>
              <span>{thread.lastMessageText}</span>
            </button>
          )}
        />
      </section>
      {selectedThread ? (
        <Conversation
          key={selectedThread.id}
          thread={threads.find(({ id }) => id === selectedThread.id) ?? selectedThread}
          languageName={languageNames.of(selectedThread.language)}
          onBack={() => setSelectedThread(undefined)}
        />
      ) : (
        <p className="placeholder">Select a thread, or press Alt+↓.</p>
      )}
    </main>
  );
}
