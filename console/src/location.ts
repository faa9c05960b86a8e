import { useSyncExternalStore } from 'react';

function subscribeToHash(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

export function getMemberHash(memberId: string): string {
  return `#Members/${memberId}`;
}

export function useLocation(): { sectionName?: string; memberId?: string } {
  const hash = useSyncExternalStore(subscribeToHash, () => location.hash);
  const [sectionName, memberId] = hash.slice(1).split('/');
  return { sectionName, memberId };
}
