// `display: none` would discard the layout, and `visibility: hidden` would restyle every descendant.
import { useEffect, useRef, type ReactNode } from 'react';

const SHOWN_STYLE = {
  display: 'flex',
  flexDirection: 'column',
  flexGrow: 1,
  minHeight: 0,
  contain: 'content',
} as const;
const HIDDEN_STYLE = { ...SHOWN_STYLE, contentVisibility: 'hidden' } as const;

// Lets the children finish the renders that they defer.
const LAYOUT_DELAY_MS = 150;

export function Hideable({ isHidden, children }: { isHidden: boolean; children: ReactNode }): ReactNode {
  const ref = useRef<HTMLDivElement>(null);
  useEffect(() => {
    // Measuring makes the browser lay out children that have never been shown.
    const timeout = setTimeout(() => ref.current?.firstElementChild?.getBoundingClientRect(), LAYOUT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <div ref={ref} style={isHidden ? HIDDEN_STYLE : SHOWN_STYLE}>
      {children}
    </div>
  );
}
