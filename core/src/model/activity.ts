import * as v from 'valibot';
import { TimestampSchema, UuidSchema } from './fields';
import { MemberSchema } from './member';
import { REPORT_REASONS } from './report';

/** What an agent did to a member or to their content. */
export const NOTICE_KINDS = ['photo_removed', 'comment_removed', 'member_removed', 'suspended', 'reinstated'] as const;

export const ActivitySchema = v.object({
  id: UuidSchema,
  kind: v.picklist(['like', 'comment', 'follow', 'cheer', ...NOTICE_KINDS]),
  /** Null for a cheer or a notice. */
  actor: v.nullable(MemberSchema),
  photoId: v.nullable(UuidSchema),
  /** The comment, the title of the cheered workout, or the removed text. */
  text: v.string(),
  reason: v.nullable(v.picklist(REPORT_REASONS)),
  isUnread: v.boolean(),
  createdAt: TimestampSchema,
});
export type Activity = v.InferOutput<typeof ActivitySchema>;
