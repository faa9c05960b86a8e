import * as v from 'valibot';
import { createTextSchema, TimestampSchema, UuidSchema } from '../model/fields';
import { LanguageSchema } from '../model/language';
import { SUPPORT_TEXT_RANGE, SupportMessageSchema, THREAD_STATUSES } from '../model/support';
import { createQueuePageSchema } from './agent-queue';
import { CURSOR_FIELD, ID_FIELD, type Route } from './route';

const SupportTextSchema = createTextSchema(SUPPORT_TEXT_RANGE);

/** The id of a thread is the id of its member. */
const ThreadSchema = v.object({
  id: UuidSchema,
  displayName: v.string(),
  isSuspended: v.boolean(),
  language: LanguageSchema,
  status: v.picklist(THREAD_STATUSES),
  /** For an open thread, the time of its first unanswered message. */
  statusChangedAt: TimestampSchema,
  lastMessageText: v.string(),
});

const ConversationSchema = v.object({
  /** Null until the first message. */
  status: v.nullable(v.picklist(THREAD_STATUSES)),
  /** Oldest first. */
  messages: v.array(SupportMessageSchema),
  /** The cursor of earlier messages. */
  next: v.nullable(v.string()),
});

export const SUPPORT_ROUTES = {
  getSupportConversation: {
    method: 'GET',
    path: '/support',
    summary: "Returns the latest messages of the caller's thread, and marks a reply as read.",
    access: 'member',
    input: v.object(CURSOR_FIELD),
    output: ConversationSchema,
  },
  putSupportMessage: {
    method: 'PUT',
    path: '/support/messages/:id',
    summary: 'Sends a message to support. Repeating it has no further effect.',
    access: 'member',
    input: v.object({ ...ID_FIELD, text: SupportTextSchema, attachmentKey: v.optional(UuidSchema) }),
    output: v.object({}),
  },
  listThreads: {
    method: 'GET',
    path: '/agent/threads',
    summary:
      'Lists open threads, longest waiting first, or answered ones, latest first. `query` searches names and messages.',
    access: 'agent',
    input: v.object({
      status: v.optional(v.picklist(THREAD_STATUSES), 'open'),
      language: v.optional(LanguageSchema),
      query: v.optional(createTextSchema({ min: 0, max: 200 }), ''),
      ...CURSOR_FIELD,
    }),
    output: createQueuePageSchema(ThreadSchema),
  },
  getThreadConversation: {
    method: 'GET',
    path: '/agent/threads/:id',
    summary: 'Returns the latest messages of a thread.',
    access: 'agent',
    input: v.object({ ...ID_FIELD, ...CURSOR_FIELD }),
    output: ConversationSchema,
  },
  putReply: {
    method: 'PUT',
    path: '/agent/replies/:id',
    summary: 'Answers a thread. Fails with already_answered if another agent has replied after `lastSeenMessageId`.',
    access: 'agent',
    input: v.object({ ...ID_FIELD, threadId: UuidSchema, text: SupportTextSchema, lastSeenMessageId: UuidSchema }),
    output: v.object({}),
  },
  closeThread: {
    method: 'POST',
    path: '/agent/threads/:id/close',
    summary:
      'Marks a thread as answered without a reply. Fails with already_answered if any message follows `lastSeenMessageId`.',
    access: 'agent',
    input: v.object({ ...ID_FIELD, lastSeenMessageId: UuidSchema }),
    output: v.object({}),
  },
} as const satisfies Record<string, Route>;
