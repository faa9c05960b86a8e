import type { Page } from '@workout/core/api/route';
import type { Member } from '@workout/core/model/member';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '../../data/server-queries';
import { ListRow } from '../../ui/list-row';
import { PagedList } from '../../ui/query-states';
import { EmptyState } from '../../ui/states';
import { Avatar } from '../images/avatar';

interface MemberListProps<Item> {
  query: PagedQuery<Page<Item>>;
  emptyTitle: string;
  header?: ReactElement;
  getSubtitle?: (member: Item) => string;
  /** By default, a row opens the member's profile. */
  onPress?: (member: Item) => void;
}

function openProfile(member: Member): void {
  router.push(`/member/${member.id}`);
}

export function MemberList<Item extends Member>({
  query,
  emptyTitle,
  header,
  getSubtitle,
  onPress = openProfile,
}: MemberListProps<Item>): ReactNode {
  const lastMember = query.data?.pages.at(-1)?.items.at(-1);
  return (
    <PagedList
      query={query}
      ListHeaderComponent={header}
      emptyState={<EmptyState icon="community" title={emptyTitle} />}
      renderItem={({ item, index }) => (
        <ListRow
          position={{ isFirst: index === 0, isLast: item === lastMember }}
          title={item.displayName}
          subtitle={getSubtitle?.(item)}
          leading={<Avatar member={item} />}
          onPress={() => onPress(item)}
        />
      )}
    />
  );
}
