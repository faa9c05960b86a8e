import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { GoogleButtonProps } from '../device';

const SCRIPT_URL = 'https://accounts.google.com/gsi/client';

/** Google Identity Services gives an ID token only through a button that it draws itself. */
export function BrowserGoogleButton({ clientId, language, onIdToken }: GoogleButtonProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleCredential = useEffectEvent(onIdToken);

  useEffect(() => {
    const script = Object.assign(document.createElement('script'), { src: SCRIPT_URL });
    script.addEventListener('load', () => {
      if (!containerRef.current) return;
      google.accounts.id.initialize({
        client_id: clientId,
        callback: ({ credential }) => handleCredential(credential),
      });
      const locale = language === 'zh-Hans' ? 'zh_CN' : language;
      google.accounts.id.renderButton(containerRef.current, {
        type: 'standard',
        size: 'large',
        text: 'continue_with',
        locale,
      });
    });
    document.head.append(script);
    return () => script.remove();
  }, [clientId, language]);

  return <div ref={containerRef} style={{ alignSelf: 'center', minHeight: 44, colorScheme: 'light' }} />;
}
