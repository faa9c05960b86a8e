import * as v from 'valibot';
import { TimestampSchema, UuidSchema } from './fields';

export const SUPPORT_TEXT_RANGE = { min: 1, max: 2000 };
export const THREAD_STATUSES = ['open', 'answered'] as const;

export const SupportMessageSchema = v.object({
  id: UuidSchema,
  from: v.picklist(['member', 'agent']),
  text: v.string(),
  attachmentUrl: v.nullable(v.string()),
  createdAt: TimestampSchema,
});
export type SupportMessage = v.InferOutput<typeof SupportMessageSchema>;
