import { REPORT_REASONS, type ReportReason } from '@workout/core/model/report';
import type { ReactNode } from 'react';

export function readReason(form: FormData): ReportReason {
  return form.get('reason') as ReportReason;
}

/** Without `defaultReason`, the agent must choose one. */
export function ReasonField({ defaultReason }: { defaultReason?: ReportReason }): ReactNode {
  return (
    <label>
      Reason
      <select name="reason" defaultValue={defaultReason} required>
        {!defaultReason && <option value="">Choose a reason</option>}
        {REPORT_REASONS.map((reason) => (
          <option key={reason}>{reason}</option>
        ))}
      </select>
    </label>
  );
}
