import { hasErrorCode } from '@workout/core/api/errors';
import { countCodePoints, isInRange } from '@workout/core/model/fields';
import { SUPPORT_TEXT_RANGE, type SupportMessage } from '@workout/core/model/support';
import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { readAgentId, useAgentAction } from './api';
import { ErrorNotice } from './controls/error-notice';

interface ReplyDraft {
  id: string;
  text: string;
  /** The latest message when the agent started to type. */
  lastSeenMessageId: string;
}

/** Keeps a reply while the agent looks at other threads, or signs in again. */
function useReplyDraft(threadId: string): [ReplyDraft | null, (draft: ReplyDraft | null) => void] {
  const key = `reply/${readAgentId()}/${threadId}`;
  const [draft, setDraft] = useState(() => JSON.parse(sessionStorage.getItem(key) ?? 'null') as ReplyDraft | null);
  function saveDraft(newDraft: ReplyDraft | null): void {
    sessionStorage.setItem(key, JSON.stringify(newDraft));
    setDraft(newDraft);
  }
  return [draft, saveDraft];
}

export function ReplyForm({ threadId, messages }: { threadId: string; messages: SupportMessage[] }): ReactNode {
  const [draft, saveDraft] = useReplyDraft(threadId);
  const { mutateAsync, error, isPending } = useAgentAction('putReply');
  const latestId = messages.at(-1)?.id ?? '';
  const unseenMessages = draft
    ? messages
        .slice(messages.findIndex(({ id }) => id === draft.lastSeenMessageId) + 1)
        .filter(({ id }) => id !== draft.id)
    : [];
  const length = countCodePoints(draft?.text.trim() ?? '');
  const isReady = isInRange(length, SUPPORT_TEXT_RANGE) && !isPending;
  const canSend = isReady && unseenMessages.length === 0;

  function changeText(text: string): void {
    saveDraft(
      text === '' ? null : { id: crypto.randomUUID(), text, lastSeenMessageId: draft?.lastSeenMessageId ?? latestId },
    );
  }

  /** Tells the server that the agent has seen every message, so unseen ones need Send anyway. */
  function sendReply(): void {
    // `error` shows a failure.
    if (draft)
      mutateAsync({ ...draft, threadId, lastSeenMessageId: latestId }).then(
        () => saveDraft(null),
        () => undefined,
      );
  }

  function handleKey(event: KeyboardEvent): void {
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey) && canSend) sendReply();
  }

  return (
    <div className="reply">
      {unseenMessages.length > 0 && (
        <div role="alert" className="row">
          {unseenMessages.some(({ from }) => from === 'agent')
            ? 'Another agent has answered meanwhile. Read their reply before you send yours.'
            : 'The member has written again. Read their message before you send your reply.'}
          <button disabled={!isReady} onClick={sendReply}>
            Send anyway
          </button>
        </div>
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
        <small>
          <span className="wide-only">Ctrl+Enter sends · Alt+↓ next thread · </span>
          {`${length}/${SUPPORT_TEXT_RANGE.max}`}{' '}
          {length > SUPPORT_TEXT_RANGE.max && <span className="tag accent">too long</span>}
        </small>
        <button className="primary" disabled={!canSend} onClick={sendReply}>
          Send
        </button>
      </div>
    </div>
  );
}
