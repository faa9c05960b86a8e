import type { MessageId } from '@workout/core/messages/messages';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, type Account } from '../../data/app-data';
import type { AccountRecords, OutboxEntry } from '../../data/records';
import type { TaskStatus } from '../../data/retrying-task';
import { isTokenExpired, retryRejectedDocuments } from '../../data/sync';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';
import { createThemedStyles, layout } from '../../ui/theme';
import { useRunWrite } from '../../ui/toast';

function getDocumentTitle(records: AccountRecords, { id }: OutboxEntry): string | undefined {
  return records.workout[id]?.title ?? (records.session[id] ?? records.plan[id])?.workoutTitle;
}

function getStatusMessageId({ hasRun, error }: TaskStatus, unsentCount: number): MessageId {
  if (isTokenExpired(error)) return 'sync.expired';
  if (unsentCount > 0) return 'sync.pending';
  if (!hasRun) return 'common.loading';
  return error ? 'sync.offline' : 'sync.upToDate';
}

export function SyncStatus({ account }: { account: Account }): ReactNode {
  const { formatMessage } = useLocale();
  const runWrite = useRunWrite();
  const status = useStore(account.sync.status);
  const entries = Object.values(useStore(account.store.state, (records) => records.outbox));
  const rejectedTitles = entries
    .filter((entry) => entry.isRejected)
    .map((entry) => getDocumentTitle(account.store.state.getState(), entry) ?? formatMessage('settings.title'));

  return (
    <>
      <View style={layout.row}>
        <Text role="status" variant="caption" color="mutedText" style={layout.fill}>
          {formatMessage(getStatusMessageId(status, entries.length), { count: entries.length })}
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

function AccountBadge({ account }: { account: Account }): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useLocale();
  const isExpired = useStore(account.sync.status, ({ error }) => isTokenExpired(error));
  const hasRejected = useStore(account.store.state, ({ outbox }) =>
    Object.values(outbox).some((entry) => entry.isRejected),
  );
  return (
    (isExpired || hasRejected) && (
      <View role="img" aria-label={formatMessage('sync.needsAttention')} style={styles.badge} />
    )
  );
}

/** Appears when sync cannot continue without the member. */
export function SyncProblemBadge(): ReactNode {
  const account = useAccount();
  return account && <AccountBadge account={account} />;
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -1,
    right: -3,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.accent,
  },
}));
