import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../data/app-data';
import { useHasUnsentPhoto } from '../../data/drafts';
import { useUnread } from '../../data/unread';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale';
import { TabScreen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { createThemedStyles, GUTTER } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOpenAsMember, useRunAsMember } from '../sign-in/member-action';
import { Feed } from './feed';
import { Nearby } from './nearby';

const SEGMENTS = ['following', 'top', 'nearby'] as const;

export function CommunityScreen(): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const openAsMember = useOpenAsMember();
  const { activityCount } = useUnread();
  const hasDraft = useHasUnsentPhoto();
  const [selectedSegment, setSelectedSegment] = useState<(typeof SEGMENTS)[number]>('top');
  const segment = useAccount() ? selectedSegment : 'top';

  return (
    <TabScreen
      title={formatMessage('community.title')}
      headerAction={
        <>
          <IconButton
            icon="search"
            label={formatMessage('members.find')}
            onPress={() => openAsMember('/member-search')}
          />
          <View>
            <IconButton
              icon="activity"
              label={formatMessage('activity.title')}
              onPress={() => openAsMember('/activity')}
            />
            {activityCount > 0 && (
              <Badge count={activityCount} label={formatMessage('activity.unread', { count: activityCount })} />
            )}
          </View>
        </>
      }
    >
      <View style={styles.segments}>
        <SegmentedControl
          label={formatMessage('community.title')}
          values={SEGMENTS}
          getLabel={(value) => formatMessage(`community.${value}`)}
          selectedValue={segment}
          onChange={(value) => value !== segment && runAsMember(() => setSelectedSegment(value))}
        />
      </View>
      {segment === 'following' && <Feed name="listFollowingPhotos" />}
      {segment === 'top' && <Feed name="listTopPhotos" />}
      {segment === 'nearby' && <Nearby />}
      <Touchable
        aria-label={formatMessage(hasDraft ? 'post.continueDraft' : 'post.title')}
        onPress={() => openAsMember('/new-post')}
        style={styles.floatingButton}
      >
        <Icon name={hasDraft ? 'edit' : 'add'} color="onStrong" size={26} />
      </Touchable>
    </TabScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: { marginHorizontal: GUTTER, marginTop: 4, marginBottom: 10 },
  floatingButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.accent,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
}));
