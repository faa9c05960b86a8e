import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { PHOTO_LIMITS, type Comment, type Photo } from '@workout/core/model/photo';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useDevice, type Account } from '../../data/app-data';
import { refetchRoutes } from '../../data/server-queries';
import { IconButton } from '../../ui/button';
import { Composer } from '../../ui/composer';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { getRequestErrorId } from '../../ui/request-errors';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useLeaveGuard } from '../drafts/use-leave-guard';
import { Avatar } from '../images/avatar';
import { useRequestAsMember, useRunAsMember } from '../sign-in/member-action';
import { useBlockAction } from './use-block-action';
import { useReport } from './use-report';

function refetchComments(queryClient: QueryClient): Promise<void> {
  return refetchRoutes(queryClient, 'listComments', 'getPhoto');
}

export function CommentRow({ comment, photo }: { comment: Comment; photo: Photo }): ReactNode {
  const { formatMessage, formatTimestamp } = useLocale();
  const queryClient = useQueryClient();
  const requestAsMember = useRequestAsMember();
  const reportItem = useReport();
  const userId = useAccount()?.userId;
  const { id, author } = comment;

  const blockAction = useBlockAction(author);
  const deleteAction = {
    label: formatMessage('common.delete'),
    onPress: () =>
      requestAsMember((account) => account.callApi('deleteComment', { id }).then(() => refetchComments(queryClient))),
  };
  const reportAction = {
    label: formatMessage('report.action'),
    onPress: () =>
      reportItem({ targetType: 'comment', targetId: id }, () => {
        void refetchComments(queryClient);
        blockAction.onPress();
      }),
  };
  const actions = [
    ...(userId === author.id || userId === photo.authorId ? [deleteAction] : []),
    ...(userId === author.id ? [] : [reportAction, blockAction]),
  ];

  return (
    <View style={styles.comment}>
      <Touchable
        role="link"
        aria-label={author.displayName}
        onPress={() => router.push(`/member/${author.id}`)}
        style={styles.avatar}
      >
        <Avatar member={author} size={36} />
      </Touchable>
      <View style={layout.fill}>
        <Text variant="label">
          {author.displayName}
          <Text
            variant="caption"
            color="mutedText"
            style={styles.time}
          >{`  ${formatTimestamp(comment.createdAt)}`}</Text>
        </Text>
        <Text>{comment.text}</Text>
      </View>
      <IconButton
        icon="more"
        color="mutedText"
        label={formatMessage('comment.options')}
        onPress={() => showDialog({ title: author.displayName, message: comment.text, isMenu: true, actions })}
      />
    </View>
  );
}

export function CommentComposer({ photoId, onSent }: { photoId: string; onSent: () => void }): ReactNode {
  const { createUuid } = useDevice();
  const { formatMessage } = useLocale();
  const queryClient = useQueryClient();
  const runAsMember = useRunAsMember();
  // The id changes with the text, so that a retry sends the comment once.
  const [draft, setDraft] = useState({ id: '', text: '' });
  useLeaveGuard(draft.text.trim() !== '');
  const { mutate, isPending, error } = useMutation({
    async mutationFn(account: Account) {
      await account.callApi('putComment', { ...draft, photoId });
      await refetchComments(queryClient);
      setDraft({ id: '', text: '' });
    },
  });

  return (
    <>
      {error && <FieldError message={formatMessage(getRequestErrorId(error))} />}
      <Composer
        label={formatMessage('comment.add')}
        text={draft.text}
        lengthRange={PHOTO_LIMITS.comment}
        isSending={isPending}
        onChange={(text) => setDraft({ id: createUuid(), text })}
        onSend={() => runAsMember((account) => mutate(account, { onSuccess: onSent }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, paddingVertical: 6, marginRight: -8 },
  avatar: { padding: 4 },
  time: { fontWeight: '400' },
});
