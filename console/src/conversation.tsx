import { hasErrorCode } from '@workout/core/api/errors';
import { countCodePoints } from '@workout/core/model/fields';
import { SUPPORT_TEXT_RANGE, type SupportMessage } from '@workout/core/model/support';
import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { useAgentAction, usePolledPages } from './api';
import { AuthorizedImage } from './controls/authorized-image';
import { ErrorNotice } from './controls/error-notice';
import { Timestamp } from './controls/timestamp';

interface ReplyDraft {
  id: string;
  text: string;
  /** The latest message when the agent started to type. */
  lastSeenMessageId: string;
}

/** Keeps a reply while the agent looks at other threads. */
function useReplyDraft(threadId: string): [ReplyDraft | null, (draft: ReplyDraft | null) => void] {
  const key = `reply/${threadId}`;
  const [draft, setDraft] = useState(() => JSON.parse(sessionStorage.getItem(key) ?? 'null') as ReplyDraft | null);
  function saveDraft(newDraft: ReplyDraft | null): void {
    sessionStorage.setItem(key, JSON.stringify(newDraft));
    setDraft(newDraft);
  }
  return [draft, saveDraft];
}

function ReplyForm({ threadId, messages }: { threadId: string; messages: SupportMessage[] }): ReactNode {
  const [draft, saveDraft] = useReplyDraft(threadId);
  const { mutateAsync, error, isPending } = useAgentAction('putReply');
  const latestId = messages.at(-1)?.id ?? '';
  const unseenMessages = draft
    ? messages.slice(messages.findIndex(({ id }) => id === draft.lastSeenMessageId) + 1)
    : [];
  const isAnsweredMeanwhile = unseenMessages.some(({ from, id }) => from === 'agent' && id !== draft?.id);
  const canSend = Boolean(draft?.text.trim()) && !isPending;

  function changeText(text: string): void {
    saveDraft(
      text === '' ? null : { id: crypto.randomUUID(), text, lastSeenMessageId: draft?.lastSeenMessageId ?? latestId },
    );
  }

  function sendReply(): void {
    // `error` shows a failure.
    if (draft && canSend)
      mutateAsync({ ...draft, threadId, lastSeenMessageId: latestId }).then(
        () => saveDraft(null),
        () => undefined,
      );
  }

  function handleKey(event: KeyboardEvent): void {
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey) && !isAnsweredMeanwhile) sendReply();
  }

  return (
    <div className="reply">
      {isAnsweredMeanwhile && (
        <p role="alert">Another agent has answered meanwhile. Read their reply before you send yours.</p>
      )}
      {!hasErrorCode(error, 'already_answered') && <ErrorNotice error={error} />}
      <textarea
        aria-label="Reply"
        rows={4}
        value={draft?.text ?? ''}
        readOnly={isPending}
        onChange={(event) => changeText(event.target.value)}
        onKeyDown={handleKey}
        autoFocus
      />
      <div className="row">
        <small>{`Ctrl+Enter sends · Alt+↓ next thread · ${countCodePoints(draft?.text ?? '')}/${SUPPORT_TEXT_RANGE.max}`}</small>
        <button className="primary" disabled={!canSend} onClick={sendReply}>
          {isAnsweredMeanwhile ? 'Send anyway' : 'Send'}
        </button>
      </div>
    </div>
  );
}

export function Conversation({ threadId, title }: { threadId: string; title: string }): ReactNode {
  const { data, error, hasNextPage, fetchNextPage } = usePolledPages('getThreadConversation', { id: threadId });
  const messages = data?.pages.toReversed().flatMap((page) => page.messages) ?? [];
  return (
    <section className="conversation" aria-label="Conversation">
      <div className="row">
        <h2>{title}</h2>
        <span role="status" className="tag">
          {data?.pages[0]?.status}
        </span>
      </div>
      <ErrorNotice error={error} />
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
      {messages.length > 0 && <ReplyForm threadId={threadId} messages={messages} />}
    </section>
  );
}
