import type { ReactNode } from 'react';
import type { TimeFieldProps } from '../device';

export function BrowserTimeField({ label, value, colors, onChange }: TimeFieldProps): ReactNode {
  return (
    <input
      type="time"
      aria-label={label}
      // Uncontrolled, because the value is empty while a part of the time is being typed.
      defaultValue={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        height: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        font: '600 17px system-ui',
        color: colors.text,
        backgroundColor: colors.fill,
        colorScheme: 'light dark',
      }}
    />
  );
}
