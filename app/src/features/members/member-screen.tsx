import { useQueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@workout/core/api/errors';
import type { MemberProfile } from '@workout/core/model/member';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useDevice } from '../../data/app-data';
import { setFollow, useFollow } from '../../data/members';
import { useRouteQuery } from '../../data/server-queries';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { PendingState } from '../../ui/query-states';
import { StackScreen } from '../../ui/screen';
import { NotFoundScreen } from '../../ui/states';
import { Text } from '../../ui/text';
import { layout, MIN_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Avatar } from '../images/avatar';
import { useShareLink } from '../sharing/use-share-link';
import { useRequestAsMember, useRunAsMember } from '../sign-in/member-action';
import { MemberMenu } from './member-menu';
import { PhotoGrid } from './photo-grid';

export function MemberSummary({ member }: { member: MemberProfile }): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const counts = { followers: useFollow(member).count, following: member.followingCount };
  return (
    <>
      <View style={styles.identity}>
        <Avatar member={member} size={68} />
        <View style={layout.fill}>
          <Text role="heading" variant="heading">
            {member.displayName}
          </Text>
          <View style={styles.counts}>
            {(['followers', 'following'] as const).map((relation) => (
              <Touchable
                key={relation}
                role="link"
                onPress={() =>
                  runAsMember(() => router.push({ pathname: '/follows', params: { id: member.id, relation } }))
                }
                style={styles.count}
              >
                <Text variant="label" color="mutedText">
                  {formatMessage(`member.${relation}.count`, { count: counts[relation] })}
                </Text>
              </Touchable>
            ))}
          </View>
        </View>
      </View>
      {member.bio !== '' && <Text>{member.bio}</Text>}
    </>
  );
}

function FollowButton({ member }: { member: MemberProfile }): ReactNode {
  const queryClient = useQueryClient();
  const requestAsMember = useRequestAsMember();
  const { isOn } = useFollow(member);
  return (
    <Button
      variant={isOn ? 'secondary' : 'primary'}
      label={useLocale().formatMessage(isOn ? 'member.unfollow' : 'member.follow')}
      onPress={() => requestAsMember((account) => setFollow(queryClient, account, member.id, !isOn))}
    />
  );
}

export function MemberScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatMessage } = useLocale();
  const { apiUrl } = useDevice();
  const shareLink = useShareLink();
  const isOwn = useAccount()?.userId === id;
  const { data: member, error, refetch } = useRouteQuery('getMember', { id });
  if (hasErrorCode(error, 'not_found')) return <NotFoundScreen />;
  if (!member)
    return (
      <StackScreen>
        <PendingState error={error} onRetry={refetch} />
      </StackScreen>
    );

  return (
    <StackScreen
      headerAction={
        <>
          <IconButton
            icon="share"
            label={formatMessage('member.shareProfile')}
            onPress={() => shareLink(member.displayName, `${apiUrl}/m/${id}`)}
          />
          {!isOwn && <MemberMenu member={member} />}
        </>
      }
    >
      <PhotoGrid
        memberId={id}
        header={
          <Card style={styles.header}>
            <MemberSummary member={member} />
            {isOwn ? (
              <Button
                variant="secondary"
                label={formatMessage('profile.edit')}
                onPress={() => router.navigate('/edit-profile')}
              />
            ) : (
              <FollowButton member={member} />
            )}
          </Card>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 10 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, marginVertical: -8 },
  count: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
