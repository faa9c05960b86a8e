import type { RouteOutput } from '@workout/core/api/contract';
import type { ReactNode } from 'react';
import { AgentActions } from './action-log';
import { useAgentAction, usePolledPages } from './api';
import { ConfirmedAction } from './controls/confirmed-action';
import { Disclosure } from './controls/disclosure';
import { ErrorNotice } from './controls/error-notice';
import { MemberLink } from './controls/member-link';
import { PagedItems } from './controls/paged-items';
import { readReason, ReasonField } from './controls/reason-field';
import { Timestamp } from './controls/timestamp';
import { HideButton, isPublished, PhotoContext, ProfileContext, SuspensionControl } from './moderation-controls';

type ModerationCase = RouteOutput<'listCases'>['items'][number];

const TARGET_TEXTS = {
  photo: { heading: 'Photo by', removal: 'Delete this photo' },
  comment: { heading: 'Comment by', removal: 'Delete this comment' },
  member: { heading: 'Profile of', removal: 'Reset the name, bio and avatar' },
};

function describeRestoration({ targetType, state }: ModerationCase): string {
  return {
    visible: 'Change nothing',
    hidden: `Show the ${targetType} again`,
    deleted: `Leave the ${targetType} deleted`,
  }[state];
}

function ReportedText({ item: { targetType, reportedText, photo } }: { item: ModerationCase }): ReactNode {
  const isCurrentCaption = targetType === 'photo' && reportedText === photo?.caption;
  if (reportedText === '' || isCurrentCaption) return null;
  return (
    <figure>
      <figcaption>
        <small>As reported</small>
      </figcaption>
      <blockquote>{reportedText}</blockquote>
    </figure>
  );
}

function Decision({ explanation, children }: { explanation: string; children: ReactNode }): ReactNode {
  return (
    <div className="row decision">
      {children}
      <small>{explanation}</small>
    </div>
  );
}

function Decisions({ item }: { item: ModerationCase }): ReactNode {
  const removal = useAgentAction('removeItem');
  const restoration = useAgentAction('restoreItem');
  const { targetType, targetId, author } = item;
  const removalText = item.state === 'deleted' ? 'Record a removal' : TARGET_TEXTS[targetType].removal;
  const itemName = `the ${TARGET_TEXTS[targetType].heading.toLowerCase()} ${author.displayName}`;
  const defaultReason = item.reasons[0]?.reason;
  const canHide = targetType !== 'member' && item.state === 'visible' && isPublished(item.photo);
  return (
    <>
      <Decision explanation={`It breaks the rules. ${removalText}, tell the author why, and close the report.`}>
        <ConfirmedAction
          label="Remove"
          question={`Remove ${itemName}?`}
          consequence={`${removalText}, and tell the author why. This can't be undone.`}
          onConfirm={(form) => removal.mutate({ targetType, targetId, reason: readReason(form) })}
        >
          <ReasonField defaultReason={defaultReason} />
        </ConfirmedAction>
      </Decision>
      <Decision explanation={`It is acceptable. ${describeRestoration(item)}, and close the report.`}>
        <ConfirmedAction
          label="Restore"
          question={`Restore ${itemName}?`}
          consequence={`${describeRestoration(item)}. Closing the report can't be undone.`}
          onConfirm={() => restoration.mutate({ targetType, targetId })}
        />
      </Decision>
      {canHide && (
        <Decision explanation="Until an agent chooses Remove or Restore.">
          <HideButton target={{ targetType, targetId }} />
        </Decision>
      )}
      <Decision explanation="Applies to the author. The report stays open.">
        <SuspensionControl member={author} defaultReason={defaultReason} />
      </Decision>
      <ErrorNotice error={removal.error ?? restoration.error} />
    </>
  );
}

function ReportedItem({ item }: { item: ModerationCase }): ReactNode {
  const { targetType, author, reasons } = item;
  return (
    <article className="card">
      <div className="row">
        <h2>
          {TARGET_TEXTS[targetType].heading} <MemberLink member={author} />
        </h2>
        {item.state !== 'visible' && <span className="tag">{item.state}</span>}
        {reasons.map(({ reason, count }) => (
          <span key={reason} className="tag accent">{`${reason} × ${count}`}</span>
        ))}
        <small>
          <Timestamp value={item.openedAt} />
        </small>
      </div>
      <ReportedText item={item} />
      {item.photo && <PhotoContext photo={item.photo} />}
      {targetType === 'member' && <ProfileContext member={author} />}
      <Disclosure summary="Earlier decisions about the author">
        <AgentActions memberId={author.id} />
      </Disclosure>
      <Decisions item={item} />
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
