import { MAX_OPEN_COUNT } from '@workout/core/api/agent-queue';
import { useId, type ReactNode } from 'react';

interface SectionButtonProps {
  name: string;
  isCurrent: boolean;
  openCount?: number;
}

export function SectionButton({ name, isCurrent, openCount = 0 }: SectionButtonProps): ReactNode {
  const countId = useId();
  return (
    <button aria-current={isCurrent} aria-describedby={countId} onClick={() => location.assign(`#${name}`)}>
      {name}
      <span id={countId} className="count" aria-hidden>
        {openCount > 0 && openCount}
        {openCount === MAX_OPEN_COUNT && '+'}
      </span>
    </button>
  );
}
