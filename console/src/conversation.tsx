import type { RouteOutput } from '@workout/core/api/contract';
import type { ReactNode } from 'react';
import { useAgentAction, usePolledPages } from './api';
import { AuthorizedImage } from './controls/authorized-image';
import { ConfirmedAction } from './controls/confirmed-action';
import { ErrorNotice } from './controls/error-notice';
import { MemberLink } from './controls/member-link';
import { Timestamp } from './controls/timestamp';
import { ReplyForm } from './reply-form';

export type Thread = RouteOutput<'listThreads'>['items'][number];

interface ConversationProps {
  thread: Thread;
  languageName?: string;
  onBack: () => void;
}

export function Conversation({ thread, languageName, onBack }: ConversationProps): ReactNode {
  const { data, error, hasNextPage, fetchNextPage } = usePolledPages('getThreadConversation', { id: thread.id });
  const messages = data?.pages.toReversed().flatMap((page) => page.messages) ?? [];
  const status = data?.pages[0]?.status;
  const latestId = messages.at(-1)?.id;
  const closure = useAgentAction('closeThread');
  return (
    <section className="conversation" aria-label="Conversation">
      <div className="row">
        <button className="narrow-only" onClick={onBack}>
          Back
        </button>
        <h2>
          <MemberLink member={thread} /> · {languageName}
        </h2>
        {status && (
          <span role="status" className="tag">
            {status}
          </span>
        )}
        {thread.isSuspended && <span className="tag accent">suspended</span>}
        {status === 'open' && latestId && (
          <ConfirmedAction
            // A new message closes the dialog.
            key={latestId}
            label="No reply needed"
            question={`Close the thread of ${thread.displayName}?`}
            consequence="They get no message or mail. The thread opens again when they write."
            onConfirm={() => closure.mutate({ id: thread.id, lastSeenMessageId: latestId })}
          />
        )}
      </div>
      <ErrorNotice error={error ?? closure.error} />
      {status === null && <p role="alert">This member has deleted their account, and the thread with it.</p>}
      <div className="messages">
        <div>
          {hasNextPage && <button onClick={() => void fetchNextPage()}>Show earlier messages</button>}
          {messages.map((message) => (
            <article key={message.id} className={`card ${message.from}`}>
              {message.attachmentUrl && <AuthorizedImage url={message.attachmentUrl} size="full" alt="Screenshot" />}
              <p>{message.text}</p>
              <small>
                {message.from} · <Timestamp value={message.createdAt} />
              </small>
            </article>
          ))}
        </div>
      </div>
      {messages.length > 0 && <ReplyForm threadId={thread.id} messages={messages} />}
    </section>
  );
}
