import { truncateCodePoints } from '@workout/core/model/fields';
import { WEIGHT_UNITS } from '@workout/core/model/weight';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasUnsentWork, signOut } from '../../data/accounts';
import { useAccount, useAppData, type Account } from '../../data/app-data';
import { saveSetting, useWeightUnit } from '../../data/settings';
import { Button } from '../../ui/button';
import { Card, ListCard, Separator } from '../../ui/card';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { ScrollPage, SectionHeader, TabScreen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { createThemedStyles, GUTTER, layout } from '../../ui/theme';
import { useRunWrite } from '../../ui/toast';
import { LanguageSetting } from './language-setting';
import { LibraryDownload } from './library-download';
import { SyncStatus } from './sync-status';

function GuestCard(): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <Card>
      <Text>{formatMessage('signIn.reason')}</Text>
      <View style={layout.wrappingRow}>
        <Button
          label={formatMessage('signIn.mode.signUp')}
          style={layout.grow}
          onPress={() => router.navigate('/sign-in')}
        />
        <Button
          variant="secondary"
          label={formatMessage('signIn.mode.signIn')}
          style={layout.grow}
          onPress={() => router.navigate('/sign-in?mode=signIn')}
        />
      </View>
    </Card>
  );
}

function MemberCard({ account }: { account: Account }): ReactNode {
  const styles = useStyles();
  const { displayName, email } = account.user;
  return (
    <Card style={styles.memberCard}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" color="accentText">
            {truncateCodePoints(displayName, 1).toUpperCase()}
          </Text>
        </View>
        <View style={layout.fill}>
          <Text variant="heading">{displayName}</Text>
          <Text variant="caption" color="mutedText">
            {email}
          </Text>
        </View>
      </View>
      <Separator />
      <SyncStatus account={account} />
    </Card>
  );
}

function SignOutButton({ account }: { account: Account }): ReactNode {
  const data = useAppData();
  const runWrite = useRunWrite();
  const { formatMessage } = useLocale();
  const runSignOut = (): void => runWrite(() => signOut(data, account));

  function requestSignOut(): void {
    if (!hasUnsentWork(account.store.state.getState())) return runSignOut();
    showDialog({
      title: formatMessage('settings.unsentTitle'),
      message: formatMessage('settings.unsentMessage'),
      actions: [
        { label: formatMessage('settings.signOut'), onPress: runSignOut },
        { label: formatMessage('common.cancel') },
      ],
    });
  }

  return <Button variant="secondary" label={formatMessage('settings.signOut')} onPress={requestSignOut} />;
}

export function ProfileScreen(): ReactNode {
  const styles = useStyles();
  const data = useAppData();
  const account = useAccount();
  const runWrite = useRunWrite();
  const unit = useWeightUnit();
  const { formatMessage } = useLocale();
  return (
    <TabScreen title={formatMessage('profile.title')}>
      <ScrollPage>
        {account ? <MemberCard account={account} /> : <GuestCard />}
        <SectionHeader title={formatMessage('settings.title')} />
        <ListCard>
          <LanguageSetting />
          <View style={[layout.row, styles.unitsRow]}>
            <Text variant="strong" style={layout.fill}>
              {formatMessage('settings.units')}
            </Text>
            <SegmentedControl
              label={formatMessage('settings.units')}
              values={WEIGHT_UNITS}
              getLabel={(value) => formatMessage(`unit.${value}`)}
              selectedValue={unit}
              onChange={(value) => runWrite(() => saveSetting(data, 'units', value))}
            />
          </View>
        </ListCard>
        {data.device.fileCache && <LibraryDownload />}
        {account && <SignOutButton account={account} />}
      </ScrollPage>
    </TabScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  memberCard: { gap: 6, paddingBottom: 8 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 8 },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 26,
    backgroundColor: colors.accentFill,
  },
  unitsRow: { paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 6 },
}));
