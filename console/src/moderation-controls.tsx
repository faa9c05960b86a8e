import type { RouteInput, RouteOutput } from '@workout/core/api/contract';
import type { Photo } from '@workout/core/model/photo';
import type { ReportReason } from '@workout/core/model/report';
import type { ReactNode } from 'react';
import { useAgentAction, usePolledPages } from './api';
import { AuthorizedImage } from './controls/authorized-image';
import { ConfirmedAction } from './controls/confirmed-action';
import { Disclosure } from './controls/disclosure';
import { ErrorNotice } from './controls/error-notice';
import { MemberLink } from './controls/member-link';
import { PagedItems } from './controls/paged-items';
import { readReason, ReasonField } from './controls/reason-field';
import { Timestamp } from './controls/timestamp';

type ModeratedMember = RouteOutput<'listModeratedMembers'>['items'][number];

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
        <ConfirmedAction
          label="End suspension"
          question={`End the suspension of ${displayName}?`}
          consequence="Their profile, published photos and comments are public again, and they are told."
          onConfirm={() => reinstatement.mutate({ id })}
        />
      ) : (
        <ConfirmedAction
          label="Suspend member"
          question={`Suspend ${displayName}?`}
          consequence="They disappear from the community until an agent ends the suspension, and are told why."
          onConfirm={(form) => suspension.mutate({ id, reason: readReason(form) })}
        >
          <ReasonField defaultReason={defaultReason} />
        </ConfirmedAction>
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
            <strong>
              <MemberLink member={author} />
            </strong>{' '}
            {text}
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
          Photo by <MemberLink member={photo.author} /> · <Timestamp value={photo.createdAt} />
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
