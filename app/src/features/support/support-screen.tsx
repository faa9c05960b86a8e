import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useAccount } from '../../data/app-data';
import { refetchRoutes, usePagedQuery } from '../../data/server-queries';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { PendingState, usePullToRefresh } from '../../ui/query-states';
import { StackScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { layout } from '../../ui/theme';
import { MessageBubble } from './message-bubble';
import { SupportComposer } from './support-composer';

export function SupportScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const queryClient = useQueryClient();
  const account = useAccount();
  const scrollRef = useRef<ScrollView>(null);
  const scrolledToId = useRef<string>(undefined);
  const { data, error, refetch, hasNextPage, fetchNextPage } = usePagedQuery(
    'getSupportConversation',
    {},
    { isPolling: true },
  );
  const refreshProps = usePullToRefresh(refetch);
  const status = data?.pages[0]?.status;
  const messages = [...(data?.pages ?? [])].reverse().flatMap((page) => page.messages);
  const latestId = messages.at(-1)?.id;
  useEffect(() => void refetchRoutes(queryClient, 'getUnread'), [queryClient, latestId]);

  function scrollToNewMessage(): void {
    if (scrolledToId.current !== latestId) scrollRef.current?.scrollToEnd({ animated: false });
    scrolledToId.current = latestId;
  }

  return (
    <StackScreen
      title={formatMessage('support.title')}
      headerAction={
        status && (
          <View role="status" style={styles.status}>
            <Tag isAccented={status === 'answered'} label={formatMessage(`support.status.${status}`)} />
          </View>
        )
      }
      footer={account && <SupportComposer />}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.page}
        refreshControl={<RefreshControl {...refreshProps} />}
        onContentSizeChange={scrollToNewMessage}
      >
        {hasNextPage && (
          <Button variant="link" label={formatMessage('support.earlier')} onPress={() => void fetchNextPage()} />
        )}
        {messages.map((message) => (
          <MessageBubble key={message.id} message={message} />
        ))}
        {(!data || error) && <PendingState error={error} onRetry={refetch} />}
        {data && !error && messages.length === 0 && (
          <EmptyState
            icon="comment"
            title={formatMessage('support.empty')}
            message={formatMessage('support.emptyHint')}
          />
        )}
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ status: { marginRight: 10 } });
