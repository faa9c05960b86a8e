import { useQuery } from '@tanstack/react-query';
import type { RouteOutput } from '@workout/core/api/contract';
import { hasErrorCode } from '@workout/core/api/errors';
import type { ReactNode } from 'react';
import { AgentActions } from './action-log';
import { callApi, POLL_INTERVAL_MS, usePolledPages } from './api';
import { ErrorNotice } from './controls/error-notice';
import { PagedItems } from './controls/paged-items';
import { Timestamp } from './controls/timestamp';
import { HideButton, isPublished, PhotoContext, ProfileContext, SuspensionControl } from './moderation-controls';

function MemberRecord({ member }: { member: RouteOutput<'getModeratedMember'> }): ReactNode {
  const photosQuery = usePolledPages('listMemberPhotos', { id: member.id });
  return (
    <>
      <div className="card">
        <div className="row">
          <h2>{member.displayName}</h2>
          {member.isSuspended && <span className="tag accent">suspended</span>}
          <small>
            Joined <Timestamp value={member.joinedAt} />
          </small>
        </div>
        <ProfileContext member={member} />
        <div className="row">
          <SuspensionControl member={member} />
        </div>
      </div>
      <div className="card">
        <h2>Earlier decisions</h2>
        <AgentActions memberId={member.id} />
        {member.removals.map(({ id, kind, text, reason, createdAt }) => (
          <figure key={id}>
            <figcaption>
              <small>
                <Timestamp value={createdAt} /> · {kind.replace('member', 'profile').replace('_', ' ')}, {reason}
              </small>
            </figcaption>
            <blockquote>{text}</blockquote>
          </figure>
        ))}
      </div>
      <div className="card">
        <h2>Latest comments</h2>
        {member.comments.length === 0 && <p className="placeholder">No public comments</p>}
        {member.comments.map(({ id, text, createdAt }) => (
          <div key={id} className="row comment">
            <p>
              <small>
                <Timestamp value={createdAt} />
              </small>{' '}
              {text}
            </p>
            <HideButton target={{ targetType: 'comment', targetId: id }} />
          </div>
        ))}
      </div>
      <PagedItems
        query={photosQuery}
        emptyText="No public photos"
        renderItem={(photo) => (
          <article key={photo.id} className="card">
            <PhotoContext photo={photo}>
              {isPublished(photo) && <HideButton target={{ targetType: 'photo', targetId: photo.id }} />}
            </PhotoContext>
          </article>
        )}
      />
    </>
  );
}

export function MemberPage({ id }: { id: string }): ReactNode {
  const { data, error, isPending } = useQuery({
    queryKey: ['getModeratedMember', id],
    queryFn: () => callApi('getModeratedMember', { id }),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const isDeleted = hasErrorCode(error, 'not_found');
  return (
    <section className="cards" aria-label="Member">
      <button className="narrow-only" onClick={() => history.back()}>
        Back
      </button>
      {isPending && <p className="placeholder">Loading…</p>}
      {isDeleted ? <p role="alert">This member has deleted their account.</p> : <ErrorNotice error={error} />}
      {data && !isDeleted && <MemberRecord member={data} />}
    </section>
  );
}
