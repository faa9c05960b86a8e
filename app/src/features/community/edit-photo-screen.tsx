import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Photo } from '@workout/core/model/photo';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../data/app-data';
import { getPhotoDate, refetchPhotoLists, updateCachedPhotos } from '../../data/photos';
import { useCallApi, useRouteQuery } from '../../data/server-queries';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { PendingState } from '../../ui/query-states';
import { getRequestErrorId } from '../../ui/request-errors';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { NotFoundScreen } from '../../ui/states';
import { FieldError } from '../../ui/text-field';
import { useFormExit } from '../drafts/use-leave-guard';
import { isCaptionTooLong, PhotoFields, type PhotoOptions } from './photo-fields';

function PhotoEditor({ photo }: { photo: Photo }): ReactNode {
  const { formatMessage } = useLocale();
  const queryClient = useQueryClient();
  const callApi = useCallApi();
  const [changes, setChanges] = useState<Partial<PhotoOptions & { caption: string }>>();
  const { isFinished, finishForm } = useFormExit(changes !== undefined, goBack);
  const { id, mediaKey, caption, audience, areCommentsOff } = photo;
  const values = { caption, audience, areCommentsOff, takenOn: getPhotoDate(photo), ...changes };
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => callApi('putPhoto', { id, mediaKey, ...values }),
    onSuccess(changedPhoto) {
      updateCachedPhotos(queryClient, (cachedPhoto) => (cachedPhoto.id === id ? changedPhoto : cachedPhoto));
      void refetchPhotoLists(queryClient);
      finishForm();
    },
  });

  return (
    <StackScreen
      surface="card"
      title={formatMessage('common.edit')}
      footer={
        <>
          {error && <FieldError message={formatMessage(getRequestErrorId(error))} />}
          <Button
            label={formatMessage('common.save')}
            isBusy={isPending}
            isDisabled={isFinished || isCaptionTooLong(values.caption)}
            onPress={mutate}
          />
        </>
      }
    >
      <ScrollPage>
        <PhotoFields
          {...values}
          isReadOnly={isPending}
          onCaptionChange={(text) => setChanges({ ...changes, caption: text })}
          onOptionsChange={(options) => setChanges({ ...changes, ...options })}
        />
      </ScrollPage>
    </StackScreen>
  );
}

export function EditPhotoScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useAccount()?.userId;
  const { data: photo, error, refetch } = useRouteQuery('getPhoto', { id });
  if (photo) return photo.authorId === userId ? <PhotoEditor photo={photo} /> : <NotFoundScreen />;
  return (
    <StackScreen>
      <PendingState error={error} onRetry={refetch} />
    </StackScreen>
  );
}
