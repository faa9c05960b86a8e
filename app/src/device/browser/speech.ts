import type { SpeechEngine } from '../voices';

export const browserSpeechEngine: SpeechEngine = {
  async listVoices() {
    if (speechSynthesis.getVoices().length === 0) {
      await new Promise((resolve) => speechSynthesis.addEventListener('voiceschanged', resolve, { once: true }));
    }
    return speechSynthesis
      .getVoices()
      .sort((left, right) => Number(right.default) - Number(left.default))
      .map((voice) => ({ id: voice.voiceURI, languageTag: voice.lang, isPreferred: voice.localService }));
  },
  speak: (text, voice) =>
    new Promise((resolve) => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = voice.languageTag;
      utterance.voice = speechSynthesis.getVoices().find((candidate) => candidate.voiceURI === voice.id) ?? null;
      utterance.addEventListener('end', () => resolve('done'));
      utterance.addEventListener('error', ({ error }) =>
        resolve(/unavailable|failed|network/.test(error) ? 'no_voice' : 'stopped'),
      );
      speechSynthesis.speak(utterance);
    }),
  stop: () => speechSynthesis.cancel(),
};
