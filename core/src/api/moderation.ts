import * as v from 'valibot';
import { ActivitySchema } from '../model/activity';
import { createTextSchema, TimestampSchema, UuidSchema } from '../model/fields';
import { MemberSchema } from '../model/member';
import { CommentSchema, PhotoSchema } from '../model/photo';
import { REPORT_REASONS, ReportTargetSchema } from '../model/report';
import { createQueuePageSchema } from './agent-queue';
import { createPageSchema, CURSOR_FIELD, ID_FIELD, type Route } from './route';

const ReasonSchema = v.picklist(REPORT_REASONS);
const TargetWithReasonSchema = v.object({ ...ReportTargetSchema.entries, reason: ReasonSchema });
const ModeratedMemberSchema = v.object({ ...MemberSchema.entries, bio: v.string(), isSuspended: v.boolean() });

/** An item that awaits a decision, with all its open reports. */
const CaseSchema = v.object({
  ...ReportTargetSchema.entries,
  openedAt: TimestampSchema,
  state: v.picklist(['visible', 'hidden', 'deleted']),
  reasons: v.array(v.object({ reason: ReasonSchema, count: v.number() })),
  author: ModeratedMemberSchema,
  /** The caption, the comment, or the name and bio, when the case was opened. */
  reportedText: v.string(),
  /** The reported photo unless it is deleted, or the photo of the reported comment if an agent may see it. */
  photo: v.nullable(PhotoSchema),
});

const AgentActionSchema = v.object({
  id: UuidSchema,
  action: v.string(),
  /** Each name is null once that account is deleted. */
  agentName: v.nullable(v.string()),
  memberName: v.nullable(v.string()),
  reason: v.nullable(ReasonSchema),
  createdAt: TimestampSchema,
});

export const MODERATION_ROUTES = {
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Reports an item. Three open reports hide a photo or comment. A member can report an item once.',
    access: 'community',
    input: TargetWithReasonSchema,
    output: v.object({}),
  },
  listCases: {
    method: 'GET',
    path: '/agent/cases',
    summary: 'Lists the reported and hidden items, oldest first.',
    access: 'agent',
    input: v.object(CURSOR_FIELD),
    output: createQueuePageSchema(CaseSchema),
  },
  hideItem: {
    method: 'POST',
    path: '/agent/hide',
    summary: 'Hides a photo or comment until it is removed or restored.',
    access: 'agent',
    input: v.object({ targetType: v.picklist(['photo', 'comment']), targetId: UuidSchema }),
    output: v.object({}),
  },
  removeItem: {
    method: 'POST',
    path: '/agent/remove',
    summary:
      "Closes a case by deleting its item, or by resetting a member's name, bio and avatar. The author is told why.",
    access: 'agent',
    input: TargetWithReasonSchema,
    output: v.object({}),
  },
  restoreItem: {
    method: 'POST',
    path: '/agent/restore',
    summary: 'Closes a case, and shows its item again if it is hidden.',
    access: 'agent',
    input: ReportTargetSchema,
    output: v.object({}),
  },
  listModeratedMembers: {
    method: 'GET',
    path: '/agent/members',
    summary: 'Finds members by name. Without `query`, lists the suspended members.',
    access: 'agent',
    input: v.object({ query: v.optional(createTextSchema({ min: 0, max: 200 }), ''), ...CURSOR_FIELD }),
    output: createPageSchema(ModeratedMemberSchema),
  },
  getModeratedMember: {
    method: 'GET',
    path: '/agent/members/:id',
    summary: 'Returns a member with their latest removed texts and their latest comments on published photos.',
    access: 'agent',
    input: v.object(ID_FIELD),
    output: v.object({
      ...ModeratedMemberSchema.entries,
      joinedAt: TimestampSchema,
      removals: v.array(v.pick(ActivitySchema, ['id', 'kind', 'text', 'reason', 'createdAt'])),
      comments: v.array(v.pick(CommentSchema, ['id', 'text', 'createdAt'])),
    }),
  },
  suspendMember: {
    method: 'PUT',
    path: '/agent/members/:id/suspension',
    summary: 'Removes a member from the community. Training, private photos and support keep working.',
    access: 'agent',
    input: v.object({ ...ID_FIELD, reason: ReasonSchema }),
    output: v.object({}),
  },
  reinstateMember: {
    method: 'DELETE',
    path: '/agent/members/:id/suspension',
    summary: 'Ends a suspension.',
    access: 'agent',
    input: v.object(ID_FIELD),
    output: v.object({}),
  },
  listAgentActions: {
    method: 'GET',
    path: '/agent/actions',
    summary: 'Lists what agents have done, newest first. With `memberId`, lists only the decisions about that member.',
    access: 'agent',
    input: v.object({ memberId: v.optional(UuidSchema), ...CURSOR_FIELD }),
    output: createPageSchema(AgentActionSchema),
  },
} as const satisfies Record<string, Route>;
