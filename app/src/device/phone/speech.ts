import * as ExpoSpeech from 'expo-speech';
import type { SpeechEngine } from '../voices';

// Android's network voices fail offline; Apple's legacy and Eloquence voices are robotic or sound effects.
const UNSUITABLE_VOICE_ID = /network|speech\.synthesis|eloquence/;

export const phoneSpeechEngine: SpeechEngine = {
  async listVoices() {
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    return voices.map((voice) => ({
      id: voice.identifier,
      languageTag: voice.language,
      isPreferred: !UNSUITABLE_VOICE_ID.test(voice.identifier),
    }));
  },
  speak: (text, voice) =>
    new Promise((resolve) => {
      ExpoSpeech.speak(text, {
        voice: voice.id,
        language: voice.languageTag,
        // A separate audio session lowers the member's music during speech instead of stopping it.
        useApplicationAudioSession: false,
        onDone: () => resolve('done'),
        onStopped: () => resolve('stopped'),
        onError: () => resolve('no_voice'),
      });
    }),
  stop: () => void ExpoSpeech.stop(),
};
