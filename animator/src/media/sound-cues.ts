import { countFrames, FRAMES_PER_SECOND, MIN_HOLD_SECONDS, type Breath, type Timeline } from '../motion/timelines';

export interface SoundCue {
  /** A high tone marks the start of an effort, and a low tone the start of a return. */
  sound: Breath | 'highTone' | 'lowTone';
  startSeconds: number;
  seconds: number;
}

const TONE_SECONDS = 0.5;
const MAX_BREATH_SECONDS = 2.2;

type BreathOnset = { breath: Breath; startSeconds: number; hasTone: boolean };

function listBreathOnsets({ phases, isCycle }: Timeline): { onsets: BreathOnset[]; totalSeconds: number } {
  const onsets: BreathOnset[] = [];
  let startSeconds = 0;
  for (const phase of phases) {
    const moveSeconds = countFrames(phase.seconds) / FRAMES_PER_SECOND;
    const pauseSeconds = countFrames(phase.pauseSeconds) / FRAMES_PER_SECOND;
    if (isCycle) {
      onsets.push(
        { breath: 'exhale', startSeconds, hasTone: true },
        { breath: 'inhale', startSeconds: startSeconds + moveSeconds / 2, hasTone: true },
      );
    }
    if (phase.breath) onsets.push({ breath: phase.breath, startSeconds, hasTone: true });
    startSeconds += moveSeconds;
    if (pauseSeconds >= MIN_HOLD_SECONDS) {
      onsets.push(
        { breath: 'inhale', startSeconds, hasTone: false },
        { breath: 'exhale', startSeconds: startSeconds + pauseSeconds / 2, hasTone: false },
      );
    }
    startSeconds += pauseSeconds;
  }
  return { onsets, totalSeconds: startSeconds };
}

/** The sounds of one loop. A breath lasts until the next one starts. */
export function listSoundCues(timeline: Timeline): SoundCue[] {
  const { onsets, totalSeconds } = listBreathOnsets(timeline);
  return onsets.flatMap(({ breath, startSeconds, hasTone }, index): SoundCue[] => {
    const seconds = Math.min((onsets.at(index + 1)?.startSeconds ?? totalSeconds) - startSeconds, MAX_BREATH_SECONDS);
    const tone: SoundCue = {
      sound: breath === 'exhale' ? 'highTone' : 'lowTone',
      startSeconds,
      seconds: Math.min(TONE_SECONDS, totalSeconds - startSeconds),
    };
    return [{ sound: breath, startSeconds, seconds }, ...(hasTone ? [tone] : [])];
  });
}
