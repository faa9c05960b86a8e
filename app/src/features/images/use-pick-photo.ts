import { useDevice } from '../../data/app-data';
import type { PhotoSource, PreparedImage } from '../../device/device';
import { showConfirmation } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { showToast } from '../../ui/toast';

export function usePickPhoto(onPicked: (image: PreparedImage) => void): (source: PhotoSource) => void {
  const { photos, openAppSettings } = useDevice();
  const { formatMessage } = useLocale();

  function handleResult(result: PreparedImage | 'cancelled' | 'denied'): void {
    if (typeof result === 'object') onPicked(result);
    if (result !== 'denied') return;
    showConfirmation({
      title: formatMessage('image.cameraDenied'),
      action: { label: formatMessage('alerts.openSettings'), onPress: openAppSettings },
    });
  }

  return (source) =>
    void photos.pickPhoto(source).then(handleResult, () => showToast(formatMessage('apiError.invalid_image')));
}
