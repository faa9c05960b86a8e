import type { ReactNode } from 'react';
import { usePolledPages } from './api';
import { PagedItems } from './controls/paged-items';
import { Timestamp } from './controls/timestamp';

const DELETED_NAME = 'deleted account';

/** Lists all actions, or only the decisions about `memberId`. */
export function AgentActions({ memberId }: { memberId?: string }): ReactNode {
  return (
    <PagedItems
      query={usePolledPages('listAgentActions', { memberId })}
      emptyText={memberId ? 'No earlier decisions' : 'No actions yet'}
      renderItem={(entry) => (
        <p key={entry.id}>
          <small>
            <Timestamp value={entry.createdAt} />
          </small>{' '}
          <strong>{entry.agentName ?? DELETED_NAME}</strong>
          {`: ${entry.action}`}
          {!memberId && ` (${entry.memberName ?? DELETED_NAME})`}
          {entry.reason && `, ${entry.reason}`}
        </p>
      )}
    />
  );
}

export function ActionLog(): ReactNode {
  return (
    <main className="cards">
      <div className="card">
        <AgentActions />
      </div>
    </main>
  );
}
