import { Linking } from 'react-native';
import { useDevice } from '../../data/app-data';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { showToast } from '../../ui/toast';

const FACEBOOK_SHARE_URL = 'https://www.facebook.com/sharer/sharer.php?u=';

/** Returns a function that opens the platform's share sheet, or the app's own where there is none. */
export function useShareLink(): (text: string, url: string) => void {
  const { openShareSheet, copyText } = useDevice();
  const { formatMessage } = useLocale();

  function showShareDialog(message: string, url: string): void {
    const facebookAction = {
      label: formatMessage('share.openFacebook'),
      onPress: () => void Linking.openURL(FACEBOOK_SHARE_URL + encodeURIComponent(url)),
    };
    const copyAction = {
      label: formatMessage('workout.copy'),
      onPress: () => void copyText?.(message).then(() => showToast(formatMessage('share.copied'))),
    };
    showDialog({
      title: formatMessage('share.title'),
      message,
      actions: copyText ? [facebookAction, copyAction] : [facebookAction],
    });
  }

  return function shareLink(text, url) {
    const message = `${text} ${url}`;
    void openShareSheet(message).then((wasShown) => wasShown || showShareDialog(message, url));
  };
}
