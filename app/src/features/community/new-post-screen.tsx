import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccountRecords, useDevice, type Account } from '../../data/app-data';
import { useToday } from '../../data/clock';
import { discardPostDraft, sendDraft, setDraftImage, updateDraft } from '../../data/drafts';
import { toDataUri } from '../../data/uploads';
import { refetchPhotoLists } from '../../data/photos';
import { Button, IconButton } from '../../ui/button';
import { showConfirmation } from '../../ui/dialog';
import { Picture } from '../../ui/graphics';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { ProgressBar } from '../../ui/progress-bar';
import { getRequestErrorId } from '../../ui/request-errors';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { FieldError } from '../../ui/text-field';
import { createThemedStyles, layout, RADIUS } from '../../ui/theme';
import { useDraftText } from '../drafts/use-draft-text';
import { usePickPhoto } from '../images/use-pick-photo';
import { useRunAsMember } from '../sign-in/member-action';
import { isCaptionTooLong, PhotoFields } from './photo-fields';

export function NewPostScreen(): ReactNode {
  const styles = useStyles();
  const device = useDevice();
  const queryClient = useQueryClient();
  const runAsMember = useRunAsMember();
  const { formatMessage } = useLocale();
  const image = useAccountRecords((records) => records.draftImage.post);
  const draft = useAccountRecords((records) => records.draft.post);
  const audience = draft?.audience ?? 'everyone';
  const today = useToday();
  const [caption, setCaption] = useDraftText('post');
  const [progress, setProgress] = useState(0);
  const [hasPicked, setHasPicked] = useState(false);
  // An upload continues when the screen is closed and opened again.
  const isPending = useIsMutating({ mutationKey: ['post'] }) > 0;
  const { mutate, error } = useMutation({
    mutationKey: ['post'],
    mutationFn: (account: Account) => sendDraft(device, account, 'post', setProgress),
    onSuccess: () => void refetchPhotoLists(queryClient),
  });

  const pickPhoto = usePickPhoto((pickedImage) => {
    function storeImage(): void {
      setHasPicked(true);
      runAsMember((account) => setDraftImage(account, 'post', pickedImage));
    }
    if (!image || (hasPicked && !error)) return storeImage();
    // A photo from the camera exists nowhere else.
    showConfirmation({
      title: formatMessage('post.confirmReplace'),
      action: { label: formatMessage('post.replace'), onPress: storeImage },
    });
  });

  const publishPost = (): void =>
    runAsMember((account) => mutate(account, { onSuccess: (id) => id && router.replace(`/photo/${id}`) }));
  const confirmDiscard = (): void =>
    showConfirmation({
      title: formatMessage('post.confirmDiscard'),
      action: {
        label: formatMessage('common.discard'),
        onPress: () => runAsMember((account) => discardPostDraft(account).then(goBack)),
      },
    });

  return (
    <StackScreen
      surface="card"
      title={formatMessage('post.title')}
      headerAction={
        image && (
          <IconButton
            icon="delete"
            label={formatMessage('common.discard')}
            isDisabled={isPending}
            onPress={confirmDiscard}
          />
        )
      }
      footer={
        <>
          {isPending && <ProgressBar label={formatMessage('post.uploading')} fraction={progress} />}
          {error && (
            <FieldError message={`${formatMessage(getRequestErrorId(error))}\n${formatMessage('post.draftKept')}`} />
          )}
          <Button
            label={formatMessage(error ? 'common.retry' : `post.submit.${audience}`)}
            isBusy={isPending}
            isDisabled={!image || isCaptionTooLong(caption)}
            onPress={publishPost}
          />
        </>
      }
    >
      <ScrollPage>
        <View style={[layout.stack, isPending && styles.locked]}>
          {image && (
            <View role="img" aria-label={formatMessage('image.selected')} style={styles.preview}>
              <Picture uri={toDataUri(image)} fit="contain" />
            </View>
          )}
          <View style={layout.wrappingRow}>
            <Button
              variant="secondary"
              icon="image"
              label={formatMessage('image.choose')}
              style={layout.grow}
              onPress={() => pickPhoto('library')}
            />
            <Button
              variant="secondary"
              icon="camera"
              label={formatMessage('image.take')}
              style={layout.grow}
              onPress={() => pickPhoto('camera')}
            />
          </View>
          <PhotoFields
            caption={caption}
            audience={audience}
            takenOn={draft?.takenOn ?? today}
            areCommentsOff={draft?.areCommentsOff ?? false}
            isReadOnly={isPending}
            onCaptionChange={setCaption}
            onOptionsChange={(changes) => runAsMember((account) => updateDraft(account, 'post', changes))}
          />
        </View>
      </ScrollPage>
    </StackScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { aspectRatio: 5 / 4, overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.fill },
  locked: { pointerEvents: 'none', opacity: 0.6 },
}));
