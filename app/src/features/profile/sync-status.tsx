import type { MessageId } from '@workout/core/messages/messages';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Account } from '../../data/app-data';
import { useHasUnsentPhoto } from '../../data/drafts';
import type { AccountRecords, OutboxEntry } from '../../data/records';
import type { TaskStatus } from '../../data/retrying-task';
import { isTokenExpired, retryRejectedDocuments } from '../../data/sync/sync-task';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';
import { useRunWrite } from '../../ui/toast';

function getDocumentTitle(records: AccountRecords, { id }: OutboxEntry): string | undefined {
  return (
    records.workout[id]?.title ??
    (records.session[id] ?? records.plan[id] ?? records.share[id])?.workoutTitle ??
    records.customExercise[id]?.name ??
    records.bodyWeight[id]?.date
  );
}

function getStatusMessageId({ hasRun, error }: TaskStatus, unsentCount: number, hasUnsentPhoto: boolean): MessageId {
  if (isTokenExpired(error)) return 'sync.expired';
  if (unsentCount > 0) return 'sync.pending';
  if (!hasRun) return 'common.loading';
  if (error) return 'sync.offline';
  return hasUnsentPhoto ? 'post.unsent' : 'sync.upToDate';
}

export function SyncStatus({ account }: { account: Account }): ReactNode {
  const { formatMessage } = useLocale();
  const runWrite = useRunWrite();
  const status = useStore(account.sync.status);
  const entries = Object.values(useStore(account.store.state, (records) => records.outbox));
  const hasUnsentPhoto = useHasUnsentPhoto();
  const rejectedTitles = entries
    .filter((entry) => entry.isRejected)
    .map((entry) => getDocumentTitle(account.store.state.getState(), entry) ?? formatMessage('settings.title'));

  return (
    <>
      <View style={styles.row}>
        <Text role="status" variant="caption" color="mutedText" style={styles.status}>
          {formatMessage(getStatusMessageId(status, entries.length, hasUnsentPhoto), { count: entries.length })}
        </Text>
        {isTokenExpired(status.error) ? (
          <Button
            variant="link"
            label={formatMessage('signIn.submit.signIn')}
            onPress={() => router.navigate('/sign-in?mode=signIn')}
          />
        ) : (
          <Button
            variant="link"
            label={formatMessage('sync.now')}
            onPress={() => runWrite(() => retryRejectedDocuments(account.store).then(account.sync.requestRun))}
          />
        )}
      </View>
      {rejectedTitles.length > 0 && (
        <FieldError message={formatMessage('sync.rejected', { titles: rejectedTitles.join(', ') })} />
      )}
    </>
  );
}

/** Appears when sync cannot continue without the member. */
export function SyncProblemBadge({ account }: { account: Account }): ReactNode {
  const { formatMessage } = useLocale();
  const isExpired = useStore(account.sync.status, ({ error }) => isTokenExpired(error));
  const hasRejected = useStore(account.store.state, ({ outbox }) =>
    Object.values(outbox).some((entry) => entry.isRejected),
  );
  return (isExpired || hasRejected) && <Badge label={formatMessage('sync.needsAttention')} />;
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, paddingVertical: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 8 },
});
