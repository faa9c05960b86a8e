import type { ReactNode } from 'react';
import { usePolledPages } from './api';
import { PagedItems } from './controls/paged-items';
import { Timestamp } from './controls/timestamp';

const DELETED_NAME = 'deleted account';

export function ActionLog(): ReactNode {
  return (
    <main className="cards">
      <div className="card">
        <PagedItems
          query={usePolledPages('listAgentActions', {})}
          emptyText="No actions yet"
          renderItem={(entry) => (
            <p key={entry.id}>
              <small>
                <Timestamp value={entry.createdAt} />
              </small>{' '}
              <strong>{entry.agentName ?? DELETED_NAME}</strong>
              {`: ${entry.action} (${entry.memberName ?? DELETED_NAME})`}
              {entry.reason && `, ${entry.reason}`}
            </p>
          )}
        />
      </div>
    </main>
  );
}
