import type { Language } from '@workout/core/model/language';
import type { Speech, SpeechResult } from './device';

// A device without voices never answers the request for its voice list.
const VOICE_LIST_TIMEOUT_MS = 2000;
// The accent to use if the device's own region has no voice.
const DEFAULT_TAGS = ['en-US', 'fr-FR', 'de-DE', 'it-IT', 'ru-RU', 'zh-CN', 'es-ES'];

interface Voice {
  id: string;
  languageTag: string;
  /** False for a voice that needs a network or is a sound effect. */
  isPreferred: boolean;
}

export interface SpeechEngine {
  listVoices: () => Promise<Voice[]>;
  speak: (text: string, voice: Voice) => Promise<SpeechResult>;
  stop: () => void;
}

function selectVoice(voices: readonly Voice[], language: Language, deviceTags: readonly string[]): Voice | undefined {
  // zh-HK is Cantonese, so Chinese matches by region or script.
  const pattern =
    language === 'zh-Hans' ? /^(zh|cmn)([-_](CN|SG|TW|Hans)|$)/i : new RegExp(`^${language}([-_]|$)`, 'i');
  const matches = voices.filter((voice) => pattern.test(voice.languageTag));
  const rankVoice = ({ isPreferred, languageTag }: Voice): number =>
    4 * Number(isPreferred) + 2 * Number(deviceTags.includes(languageTag)) + Number(DEFAULT_TAGS.includes(languageTag));
  return matches.sort((left, right) => rankVoice(right) - rankVoice(left))[0];
}

/** Speaks only with an installed voice of the requested language; an engine would otherwise substitute another. */
export function createSpeech(engine: SpeechEngine, deviceTags: readonly string[] = []): Speech {
  return {
    async speakText(text, language, signal) {
      const timeout = new Promise<Voice[]>((resolve) => setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS));
      const voice = selectVoice(await Promise.race([engine.listVoices(), timeout]), language, deviceTags);
      if (signal?.aborted) return 'stopped';
      if (!voice) return 'no_voice';

      signal?.addEventListener('abort', engine.stop);
      const result = await engine.speak(text, voice);
      signal?.removeEventListener('abort', engine.stop);
      return signal?.aborted ? 'stopped' : result;
    },
  };
}
