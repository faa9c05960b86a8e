import { useQueryClient } from '@tanstack/react-query';
import type { Photo } from '@workout/core/model/photo';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/app-data';
import { refetchPhotoLists, updateCachedPhotos } from '../../data/photos';
import { IconButton } from '../../ui/button';
import { showConfirmation, showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { useRequestAsMember } from '../sign-in/member-action';
import { useBlockAction } from './use-block-action';
import { useReport } from './use-report';

export function PhotoMenu({ photo }: { photo: Photo }): ReactNode {
  const { formatMessage } = useLocale();
  const queryClient = useQueryClient();
  const requestAsMember = useRequestAsMember();
  const reportItem = useReport();
  const isOwn = useAccount()?.userId === photo.authorId;
  const { id, mediaKey, caption } = photo;
  const otherAudience = photo.audience === 'everyone' ? 'only_me' : 'everyone';

  function removeAndLeave(): void {
    updateCachedPhotos(queryClient, (cachedPhoto) => (cachedPhoto.id === id ? undefined : cachedPhoto));
    goBack();
  }

  function changeAudience(): void {
    requestAsMember(async (account) => {
      const changedPhoto = await account.callApi('putPhoto', { id, mediaKey, caption, audience: otherAudience });
      updateCachedPhotos(queryClient, (cachedPhoto) => (cachedPhoto.id === id ? changedPhoto : cachedPhoto));
      await refetchPhotoLists(queryClient);
    });
  }

  const blockAction = useBlockAction(photo.author, goBack);
  const deleteAction = {
    label: formatMessage('common.delete'),
    onPress: () => requestAsMember((account) => account.callApi('deletePhoto', { id }).then(removeAndLeave)),
  };
  const audienceLabel = formatMessage(`photo.changeAudience.${otherAudience}`);
  const ownActions = [
    {
      label: audienceLabel,
      onPress: () =>
        showConfirmation({
          title: audienceLabel,
          message: formatMessage(`audience.${otherAudience}.hint`),
          action: { label: audienceLabel, onPress: changeAudience },
        }),
    },
    {
      label: deleteAction.label,
      onPress: () => showConfirmation({ title: formatMessage('photo.confirmDelete'), action: deleteAction }),
    },
  ];
  const reportAction = {
    label: formatMessage('report.action'),
    onPress: () => reportItem({ targetType: 'photo', targetId: id }, removeAndLeave),
  };

  return (
    <IconButton
      icon="more"
      label={formatMessage('common.more')}
      onPress={() =>
        showDialog({
          title: formatMessage('photo.title'),
          isMenu: true,
          actions: isOwn ? ownActions : [reportAction, blockAction],
        })
      }
    />
  );
}
