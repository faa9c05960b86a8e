import type { ReactNode } from 'react';
import { useAppData } from '../../data/app-data';
import { savePreference, usePreference } from '../../data/settings';
import type { Speech } from '../../device/device';
import { useLocale } from '../../ui/locale';
import { SwitchRow } from '../../ui/switch-row';
import { showToast, useRunWrite } from '../../ui/toast';

export function VoiceToggle(): ReactNode {
  const data = useAppData();
  const runWrite = useRunWrite();
  const { language, formatMessage } = useLocale();
  const isVoiceOn = usePreference('isVoiceOn') ?? false;
  const { speech } = data.device;

  async function setVoice({ speakText }: Speech, isOn: boolean): Promise<void> {
    await savePreference(data, 'isVoiceOn', isOn);
    if (isOn && (await speakText(formatMessage('player.voiceOn'), language)) === 'no_voice') {
      showToast(formatMessage('speech.noVoice'));
      await savePreference(data, 'isVoiceOn', false);
    }
  }

  return (
    speech && (
      <SwitchRow
        label={formatMessage('player.voice')}
        isOn={isVoiceOn}
        onChange={(isOn) => runWrite(() => setVoice(speech, isOn))}
      />
    )
  );
}
