import type { RouteOutput } from '@workout/core/api/contract';
import type { ReactNode } from 'react';
import { useAgentAction, usePolledPages } from './api';
import { ErrorNotice } from './controls/error-notice';
import { PagedItems } from './controls/paged-items';
import { ReasonAction } from './controls/reason-action';
import { Timestamp } from './controls/timestamp';
import { HideButton, PhotoContext, ProfileContext, SuspensionControl } from './moderation-controls';

const TARGET_TEXTS = {
  photo: { heading: 'Photo by', removalQuestion: 'Delete this photo for' },
  comment: { heading: 'Comment by', removalQuestion: 'Delete this comment for' },
  member: { heading: 'Profile of', removalQuestion: 'Reset the name, bio and avatar for' },
};

function ReportedItem({ item }: { item: RouteOutput<'listCases'>['items'][number] }): ReactNode {
  const removal = useAgentAction('removeItem');
  const restoration = useAgentAction('restoreItem');
  const { targetType, targetId, author, reasons } = item;
  const { heading, removalQuestion } = TARGET_TEXTS[targetType];
  return (
    <article className="card">
      <div className="row">
        <h2>{`${heading} ${author.displayName}`}</h2>
        {item.isHidden && <span className="tag">hidden</span>}
        {reasons.map(({ reason, count }) => (
          <span key={reason} className="tag accent">{`${reason} × ${count}`}</span>
        ))}
        <small>
          <Timestamp value={item.openedAt} />
        </small>
      </div>
      {item.commentText !== null && <blockquote>{item.commentText}</blockquote>}
      {item.photo && <PhotoContext photo={item.photo} />}
      {targetType === 'member' && <ProfileContext member={author} />}
      <div className="row">
        <button onClick={() => restoration.mutate({ targetType, targetId })}>Restore</button>
        <ReasonAction
          label="Remove"
          question={removalQuestion}
          defaultReason={reasons[0]?.reason}
          onConfirm={(reason) => removal.mutate({ targetType, targetId, reason })}
        />
        {targetType === 'comment' && !item.isHidden && <HideButton target={{ targetType, targetId }} />}
        <SuspensionControl member={author} />
      </div>
      <ErrorNotice error={removal.error ?? restoration.error} />
    </article>
  );
}

export function Reports(): ReactNode {
  return (
    <main className="cards">
      <PagedItems
        query={usePolledPages('listCases', {})}
        emptyText="No open reports"
        renderItem={(item) => <ReportedItem key={item.targetType + item.targetId} item={item} />}
      />
    </main>
  );
}
