import { truncateCodePoints } from '@workout/core/model/fields';
import type { Member } from '@workout/core/model/member';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../data/app-data';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { UploadedImage } from './uploaded-image';

interface AvatarProps {
  member: Member;
  size?: number;
  /** Drawn in place of the member's image. */
  children?: ReactNode;
}

export function Avatar({ member, size = 40, children }: AvatarProps): ReactNode {
  const isOwn = useAccount()?.userId === member.id;
  return (
    <View aria-hidden style={[useStyles().avatar, { width: size, height: size, borderRadius: size / 2 }]}>
      <Text variant={size > 50 ? 'title' : 'strong'} color="accentText" maxFontSizeMultiplier={1}>
        {truncateCodePoints(member.displayName, 1).toUpperCase()}
      </Text>
      {children ?? (member.avatarUrl && <UploadedImage url={member.avatarUrl} size="small" isOwn={isOwn} />)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.accentFill },
}));
