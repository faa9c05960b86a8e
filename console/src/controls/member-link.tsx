import type { ReactNode } from 'react';
import { getMemberHash } from '../location';

export function MemberLink({ member }: { member: { id: string; displayName: string } }): ReactNode {
  return <a href={getMemberHash(member.id)}>{member.displayName}</a>;
}
