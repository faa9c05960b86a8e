import cueSound from '../../../assets/timer-cue.wav';

/** Uses Web Audio, because a media element would take the audio focus from the member's music. */
export function createBrowserTimerCue(): () => void {
  let context: AudioContext | undefined;

  async function playSound(): Promise<void> {
    context ??= new AudioContext();
    const response = await fetch(String(cueSound));
    const buffer = await context.decodeAudioData(await response.arrayBuffer());
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(context.destination);
    source.start();
  }

  // Safari lets a context start only during a tap.
  document.addEventListener('click', () => void context?.resume(), { capture: true });
  return () => void playSound();
}
