import type { Language } from '@workout/core/model/language';
import type { Speech, SpeechResult } from './device';

// A device without voices never answers the request for its voice list.
const VOICE_LIST_TIMEOUT_MS = 2000;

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

function selectVoice(voices: readonly Voice[], language: Language): Voice | undefined {
  // zh-HK is Cantonese, so Chinese matches by region or script.
  const pattern =
    language === 'zh-Hans' ? /^(zh|cmn)([-_](CN|SG|TW|Hans)|$)/i : new RegExp(`^${language}([-_]|$)`, 'i');
  const matches = voices.filter((voice) => pattern.test(voice.languageTag));
  return matches.find((voice) => voice.isPreferred) ?? matches[0];
}

/** Speaks only with an installed voice of the requested language; an engine would otherwise substitute another. */
export function createSpeech(engine: SpeechEngine): Speech {
  return {
    async speakText(text, language, signal) {
      const timeout = new Promise<Voice[]>((resolve) => setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS));
      const voice = selectVoice(await Promise.race([engine.listVoices(), timeout]), language);
      if (signal?.aborted) return 'stopped';
      if (!voice) return 'no_voice';

      signal?.addEventListener('abort', engine.stop);
      const result = await engine.speak(text, voice);
      signal?.removeEventListener('abort', engine.stop);
      return signal?.aborted ? 'stopped' : result;
    },
  };
}
