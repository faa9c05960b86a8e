import { useMutation, useQueryClient } from '@tanstack/react-query';
import { SUPPORT_TEXT_RANGE } from '@workout/core/model/support';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountRecords, useDevice, type Account } from '../../data/app-data';
import { sendDraft, setDraftImage } from '../../data/drafts';
import { toDataUri } from '../../data/uploads';
import { refetchRoutes } from '../../data/server-queries';
import type { PreparedImage } from '../../device/device';
import { Button, IconButton } from '../../ui/button';
import { Composer } from '../../ui/composer';
import { Picture } from '../../ui/graphics';
import { useLocale } from '../../ui/locale';
import { getRequestErrorId } from '../../ui/request-errors';
import { FieldError } from '../../ui/text-field';
import { layout, RADIUS } from '../../ui/theme';
import { useDraftText } from '../drafts/use-draft-text';
import { usePickPhoto } from '../images/use-pick-photo';
import { useRunAsMember } from '../sign-in/member-action';

export function SupportComposer(): ReactNode {
  const device = useDevice();
  const queryClient = useQueryClient();
  const runAsMember = useRunAsMember();
  const { formatMessage } = useLocale();
  const [text, setText] = useDraftText('support');
  const image = useAccountRecords((records) => records.draftImage.support);
  const setImage = (newImage: PreparedImage | undefined): void =>
    runAsMember((account) => setDraftImage(account, 'support', newImage));
  const pickPhoto = usePickPhoto(setImage);
  const { mutate, isPending, error } = useMutation({
    async mutationFn(account: Account) {
      await sendDraft(device, account, 'support');
      await refetchRoutes(queryClient, 'getSupportConversation');
      setText('');
    },
  });

  return (
    <>
      {error && (
        <FieldError message={`${formatMessage(getRequestErrorId(error))}\n${formatMessage('post.draftKept')}`} />
      )}
      {image && (
        <View style={layout.row}>
          <View role="img" aria-label={formatMessage('image.selected')} style={styles.preview}>
            <Picture uri={toDataUri(image)} />
          </View>
          <Button
            variant="link"
            label={formatMessage('editor.remove')}
            isDisabled={isPending}
            onPress={() => setImage(undefined)}
          />
        </View>
      )}
      <Composer
        label={formatMessage('support.message')}
        text={text}
        lengthRange={SUPPORT_TEXT_RANGE}
        isSending={isPending}
        leading={
          <IconButton
            icon="image"
            label={formatMessage('support.attach')}
            isDisabled={isPending}
            onPress={() => pickPhoto('library')}
          />
        }
        onChange={setText}
        onSend={() => runAsMember((account) => mutate(account))}
      />
    </>
  );
}

const styles = StyleSheet.create({ preview: { width: 56, height: 56, overflow: 'hidden', borderRadius: RADIUS.tag } });
