import type { User } from '@workout/core/model/user';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useAppData, type Account } from '../../data/app-data';
import { useUnread } from '../../data/unread';
import { saveUser, useUser } from '../../data/user';
import { Button } from '../../ui/button';
import { Card, ListCard, Separator } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { ScrollPage, TabScreen } from '../../ui/screen';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { MemberSummary } from '../members/member-screen';
import { useOpenAsMember } from '../sign-in/member-action';
import { PublicPageLinks } from '../sign-in/public-pages';
import { AccountSection } from './account-section';
import { LibraryDownload } from './library-download';
import { SettingsSection } from './settings-section';
import { SyncStatus } from './sync-status';
import { TrainingSection } from './training-section';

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

function MemberCard({ account, user }: { account: Account; user: User }): ReactNode {
  const data = useAppData();
  useFocusEffect(
    useCallback(() => {
      // Offline, the stored profile stays on screen.
      account.callApi('getCurrentUser', {}).then(
        (currentUser) => saveUser(data, currentUser),
        () => undefined,
      );
    }, [account, data]),
  );
  return (
    <Card style={styles.memberCard}>
      <MemberSummary member={{ ...user, isFollowed: false }} />
      <View>
        <Separator />
        <SyncStatus account={account} />
      </View>
    </Card>
  );
}

export function ProfileScreen(): ReactNode {
  const { device } = useAppData();
  const account = useAccount();
  const user = useUser();
  const openAsMember = useOpenAsMember();
  const { hasSupportReply } = useUnread();
  const { formatMessage } = useLocale();
  return (
    <TabScreen
      title={formatMessage('profile.title')}
      headerAction={
        user && (
          <Button
            variant="link"
            label={formatMessage('common.edit')}
            onPress={() => router.navigate('/edit-profile')}
            style={styles.editButton}
          />
        )
      }
    >
      <ScrollPage>
        {account && user ? <MemberCard account={account} user={user} /> : <GuestCard />}
        <ListCard>
          {user?.isEmailConfirmed === false && (
            <ListRow
              title={formatMessage('email.confirmTitle')}
              subtitle={user.email}
              onPress={() => router.navigate('/confirm-email')}
            />
          )}
          {user && (
            <ListRow title={formatMessage('profile.myPhotos')} onPress={() => router.navigate(`/member/${user.id}`)} />
          )}
          {user && (
            <ListRow
              title={formatMessage('progressPhotos.title')}
              onPress={() => router.navigate('/progress-photos')}
            />
          )}
          <ListRow
            title={formatMessage('support.title')}
            trailing={hasSupportReply && <Tag isAccented label={formatMessage('support.newReply')} />}
            onPress={() => openAsMember('/support')}
          />
        </ListCard>
        <TrainingSection />
        <SettingsSection />
        {device.fileCache && <LibraryDownload />}
        {account && user && <AccountSection account={account} user={user} />}
        <PublicPageLinks pages={['terms', 'privacy', 'contact']} />
      </ScrollPage>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ memberCard: { paddingBottom: 2 }, editButton: { paddingHorizontal: 10 } });
