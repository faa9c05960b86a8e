import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import cueSound from '../../../assets/timer-cue.wav';

export function createPhoneTimerCue(): () => void {
  let player: AudioPlayer | undefined;

  async function playSound(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    // Deactivating the audio session after the cue would pause the exercise video on iOS.
    player ??= createAudioPlayer(cueSound, { keepAudioSessionActive: true });
    await player.seekTo(0);
    player.play();
  }

  return function playTimerCue() {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    void playSound();
  };
}
