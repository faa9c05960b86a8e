import { countSets } from '@workout/core/model/session';
import { router } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountRecords } from '../../data/app-data';
import { resolveRecoverableSession, useRecoverableSession } from '../../data/sessions';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { showConfirmation } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { useRunAsMember } from '../sign-in/member-action';

function RecoveryOffer(): ReactNode {
  const { formatMessage, formatDate } = useLocale();
  const runAsMember = useRunAsMember();
  const session = useRecoverableSession();
  if (!session) return null;

  const count = countSets(session);
  const resolveSession = (choice: 'save' | 'discard'): void =>
    runAsMember((account) => resolveRecoverableSession(account, session.id, choice));
  const confirmDiscard = (): void =>
    showConfirmation({
      title: formatMessage('player.confirmDiscard'),
      message: formatMessage('player.discardConsequence', { count }),
      action: { label: formatMessage('common.discard'), onPress: () => resolveSession('discard') },
    });

  return (
    <Card variant="panel" style={styles.banner}>
      <View>
        <Text variant="strong" color="onStrong">
          {formatMessage('recovery.title', { title: session.workoutTitle })}
        </Text>
        <Text variant="caption" color="onPanelMuted">
          {formatMessage('recovery.message', {
            count,
            date: formatDate(session.localDate, { month: 'long', day: 'numeric' }),
          })}
        </Text>
      </View>
      <View style={layout.wrappingRow}>
        <Button variant="secondary" label={formatMessage('common.discard')} onPress={confirmDiscard} />
        <Button label={formatMessage('recovery.save')} style={layout.grow} onPress={() => resolveSession('save')} />
      </View>
    </Card>
  );
}

/** Leads back to the session in progress, or offers to save one that timed out. */
export function SessionBanner(): ReactNode {
  const { formatMessage } = useLocale();
  // Deferred, because the player covers the banner when a session starts.
  const activeTitle = useDeferredValue(useAccountRecords((records) => records.local.activeSession?.workoutTitle));
  if (activeTitle === undefined) return <RecoveryOffer />;
  return (
    <Card variant="panel" style={[styles.banner, layout.row]}>
      <View style={layout.fill}>
        <Text variant="overline" color="onPanelMuted">
          {formatMessage('player.inProgress')}
        </Text>
        <Text variant="strong" color="onStrong" numberOfLines={1}>
          {activeTitle}
        </Text>
      </View>
      <Button label={formatMessage('player.resume')} onPress={() => router.navigate('/player')} />
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { margin: 8, paddingVertical: 10, paddingRight: 10 } });
