import { useQueryClient } from '@tanstack/react-query';
import type { Photo } from '@workout/core/model/photo';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../data/app-data';
import { updateCachedPhotos } from '../../data/photos';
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
  const { id } = photo;

  function removeAndLeave(): void {
    updateCachedPhotos(queryClient, (cachedPhoto) => (cachedPhoto.id === id ? undefined : cachedPhoto));
    goBack();
  }

  const blockAction = useBlockAction(photo.author, goBack);
  const deleteAction = {
    label: formatMessage('common.delete'),
    onPress: () => requestAsMember((account) => account.callApi('deletePhoto', { id }).then(removeAndLeave)),
  };
  const ownActions = [
    {
      label: formatMessage('common.edit'),
      onPress: () => router.navigate({ pathname: '/edit-photo', params: { id } }),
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
