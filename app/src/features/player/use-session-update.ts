import { getActiveSession, updateActiveSession, type SessionUpdate } from '../../data/active-session';
import { useRunAsMember } from '../sign-in/member-action';

export function useSessionUpdate(): (update: SessionUpdate) => void {
  const runAsMember = useRunAsMember();
  return (update) =>
    runAsMember((account) => updateActiveSession(account, getActiveSession(account)?.id ?? '', update));
}
