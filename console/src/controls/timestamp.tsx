import type { ReactNode } from 'react';

export function Timestamp({ value }: { value: string }): ReactNode {
  return (
    <time dateTime={value}>
      {new Date(value).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' })}
    </time>
  );
}
