import { useQueryClient } from '@tanstack/react-query';
import type { Member } from '@workout/core/model/member';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setBlock } from '../../data/members';
import { usePagedQuery } from '../../data/server-queries';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { StackScreen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { MemberList } from '../community/member-list';
import { useReport } from '../community/use-report';
import { useRequestAsMember } from '../sign-in/member-action';

export function FollowsScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; relation?: string }>();
  const { formatMessage } = useLocale();
  const relation = params.relation === 'following' ? 'following' : 'followers';
  const query = usePagedQuery(relation === 'following' ? 'listFollowing' : 'listFollowers', { id: params.id });
  return (
    <StackScreen title={formatMessage(`member.${relation}.title`)}>
      <MemberList query={query} emptyTitle={formatMessage('members.nobody')} />
    </StackScreen>
  );
}

export function MemberSearchScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const [text, setText] = useState('');
  const isEnabled = text.trim() !== '';
  const query = usePagedQuery('searchMembers', { query: text.trim() }, { isEnabled });
  return (
    <StackScreen title={formatMessage('members.find')}>
      <View style={styles.search}>
        <SearchField autoFocus label={formatMessage('members.searchByName')} value={text} onChange={setText} />
      </View>
      {isEnabled && <MemberList query={query} emptyTitle={formatMessage('members.noMatches')} />}
    </StackScreen>
  );
}

export function BlockedMembersScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const queryClient = useQueryClient();
  const requestAsMember = useRequestAsMember();
  const reportItem = useReport();
  const query = usePagedQuery('listBlockedMembers', {});

  function showMenu({ id, displayName }: Member): void {
    showDialog({
      title: displayName,
      message: formatMessage('block.undoConsequence'),
      isMenu: true,
      actions: [
        { label: formatMessage('report.action'), onPress: () => reportItem({ targetType: 'member', targetId: id }) },
        {
          label: formatMessage('block.undo'),
          onPress: () => requestAsMember((account) => setBlock(queryClient, account, id, false)),
        },
      ],
    });
  }

  return (
    <StackScreen title={formatMessage('block.title')}>
      <MemberList query={query} emptyTitle={formatMessage('block.empty')} onPress={showMenu} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ search: { marginBottom: 8 } });
