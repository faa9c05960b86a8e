import { REPORT_REASONS, type ReportReason } from '@workout/core/model/report';
import { useState, type ReactNode } from 'react';

interface ReasonActionProps {
  label: string;
  question: string;
  /** Without one, the agent must choose a reason. */
  defaultReason?: ReportReason;
  onConfirm: (reason: ReportReason) => void;
}

/** An action that the member is told about. It takes a second click, with the reason. */
export function ReasonAction({ label, question, defaultReason, onConfirm }: ReasonActionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) return <button onClick={() => setIsOpen(true)}>{label}</button>;

  function submitReason(form: FormData): void {
    setIsOpen(false);
    onConfirm(form.get('reason') as ReportReason);
  }
  return (
    <form className="row confirmation" action={submitReason}>
      {question}
      <select name="reason" aria-label="Reason" defaultValue={defaultReason} required>
        {!defaultReason && <option value="">Choose a reason</option>}
        {REPORT_REASONS.map((reason) => (
          <option key={reason}>{reason}</option>
        ))}
      </select>
      <button className="primary" autoFocus>
        Confirm
      </button>
      <button type="button" onClick={() => setIsOpen(false)}>
        Cancel
      </button>
    </form>
  );
}
