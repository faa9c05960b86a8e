import * as v from 'valibot';
import { UuidSchema } from './fields';

export const REPORT_REASONS = ['spam', 'nudity', 'abuse', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const TARGET_TYPES = ['photo', 'comment', 'member'] as const;
export const ReportTargetSchema = v.object({ targetType: v.picklist(TARGET_TYPES), targetId: UuidSchema });
export type ReportTarget = v.InferOutput<typeof ReportTargetSchema>;
