import type { SupportMessage } from '@workout/core/model/support';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS } from '../../ui/theme';
import { UploadedImage } from '../images/uploaded-image';

export function MessageBubble({ message }: { message: SupportMessage }): ReactNode {
  const styles = useStyles();
  const { formatMessage, formatTimestamp } = useLocale();
  const isOwn = message.from === 'member';
  return (
    <View style={[styles.bubble, styles[message.from]]}>
      {message.attachmentUrl && (
        <View role="img" aria-label={formatMessage('support.screenshot')} style={styles.screenshot}>
          <UploadedImage isOwn url={message.attachmentUrl} size="medium" fit="contain" />
        </View>
      )}
      <Text selectable color={isOwn ? 'onStrong' : 'text'}>
        {message.text}
      </Text>
      <Text
        variant="tag"
        color={isOwn ? 'onPanelMuted' : 'mutedText'}
      >{`${formatMessage(`support.from.${message.from}`)} · ${formatTimestamp(message.createdAt)}`}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: { maxWidth: '85%', gap: 4, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.card },
  member: { alignSelf: 'flex-end', backgroundColor: colors.panel },
  agent: { alignSelf: 'flex-start', backgroundColor: colors.card },
  screenshot: { width: 200, height: 200, alignSelf: 'center' },
}));
