import type { RouteInput, RouteOutput } from '@workout/core/api/contract';
import type { Photo } from '@workout/core/model/photo';
import type { ReportReason } from '@workout/core/model/report';
import type { ReactNode } from 'react';
import { useAgentAction, usePolledPages } from './api';
import { AuthorizedImage } from './controls/authorized-image';
import { Disclosure } from './controls/disclosure';
import { ErrorNotice } from './controls/error-notice';
import { PagedItems } from './controls/paged-items';
import { ReasonAction } from './controls/reason-action';
import { Timestamp } from './controls/timestamp';

export type ModeratedMember = RouteOutput<'listModeratedMembers'>['items'][number];

export function SuspensionControl({
  member: { id, displayName, isSuspended },
  defaultReason,
}: {
  member: ModeratedMember;
  defaultReason?: ReportReason;
}): ReactNode {
  const suspension = useAgentAction('suspendMember');
  const reinstatement = useAgentAction('reinstateMember');
  return (
    <>
      {isSuspended ? (
        <button onClick={() => reinstatement.mutate({ id })}>End suspension</button>
      ) : (
        <ReasonAction
          label="Suspend member"
          question={`Suspend ${displayName} from the community for`}
          defaultReason={defaultReason}
          onConfirm={(reason) => suspension.mutate({ id, reason })}
        />
      )}
      <ErrorNotice error={suspension.error ?? reinstatement.error} />
    </>
  );
}

/** Only a published photo and its comments can be hidden. */
export function isPublished(photo: Photo | null): boolean {
  return photo?.audience === 'everyone' && !photo.hidden;
}

export function HideButton({ target }: { target: RouteInput<'hideItem'> }): ReactNode {
  const { mutate, error } = useAgentAction('hideItem');
  return (
    <>
      <button onClick={() => mutate(target)}>{`Hide ${target.targetType}`}</button>
      <ErrorNotice error={error} />
    </>
  );
}

function Comments({ photoId }: { photoId: string }): ReactNode {
  return (
    <PagedItems
      query={usePolledPages('listComments', { id: photoId })}
      emptyText="No visible comments"
      renderItem={({ id, author, text }) => (
        <div key={id} className="row comment">
          <p>
            <strong>{author.displayName}</strong> {text}
          </p>
          <HideButton target={{ targetType: 'comment', targetId: id }} />
        </div>
      )}
    />
  );
}

export function PhotoContext({ photo, children }: { photo: Photo; children?: ReactNode }): ReactNode {
  return (
    <div className="photo">
      <AuthorizedImage url={photo.url} size="medium" alt={`Photo by ${photo.author.displayName}`} />
      <div>
        <small>
          Photo by {photo.author.displayName} · <Timestamp value={photo.createdAt} />
          {photo.audience === 'only_me' && ' · now private'}
        </small>
        <p>{photo.caption}</p>
        {children}
        <Disclosure summary={`Comments (${photo.commentCount})`}>
          <Comments photoId={photo.id} />
        </Disclosure>
      </div>
    </div>
  );
}

export function ProfileContext({ member }: { member: ModeratedMember }): ReactNode {
  return (
    <div className="row">
      {member.avatarUrl && <AuthorizedImage url={member.avatarUrl} size="small" alt="Avatar" />}
      <p>{member.bio || 'No bio'}</p>
    </div>
  );
}
