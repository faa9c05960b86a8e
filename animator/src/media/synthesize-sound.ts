import { lerp, smoothstep } from '../math/scalar';
import type { SoundCue } from './sound-cues';

export const SAMPLE_RATE = 48_000;

/** A breath is noise through two resonances that glide: up and thin on the way in, down and full on the way out. */
const BREATHS = {
  inhale: { resonances: [950, 1900], glide: 1.2, peakTime: 0.5, gain: 0.16 },
  exhale: { resonances: [620, 1250], glide: 0.78, peakTime: 0.2, gain: 0.4 },
};
/** A fifth apart, in hertz. */
const TONES = { highTone: { frequency: 587.33, gain: 0.18 }, lowTone: { frequency: 392, gain: 0.15 } };

/** Seeded, so that a clip has the same bytes in every run. */
function createNoise(): () => number {
  let state = 1;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return state / 2 ** 31;
  };
}

/** A state-variable band-pass filter. */
function createBandPass(): (input: number, frequency: number) => number {
  const damping = 0.55;
  let low = 0;
  let band = 0;
  return (input, frequency) => {
    const coefficient = (2 * Math.PI * frequency) / SAMPLE_RATE;
    low += coefficient * band;
    band += coefficient * (input - low - damping * band);
    return band * damping;
  };
}

function synthesizeBreath(
  { resonances, glide, peakTime, gain }: (typeof BREATHS)['inhale'],
  sampleCount: number,
): Float32Array {
  const generateNoise = createNoise();
  const filters = resonances.map((frequency) => ({ frequency, filter: createBandPass() }));
  let smoothed = 0;
  return new Float32Array(sampleCount).map((_, index) => {
    const time = index / sampleCount;
    const noise = generateNoise();
    const resonant = filters.reduce(
      (sum, { frequency, filter }) => sum + filter(noise, frequency * lerp(1, glide, time)),
      0,
    );
    // A low-pass filter takes the hiss off.
    smoothed += 0.2 * (resonant - smoothed);
    return smoothed * gain * smoothstep(0, peakTime, time) * smoothstep(0.95, peakTime, time);
  });
}

/** Like a softly struck wooden bar: a fundamental, and a fourth harmonic that dies quickly. */
function synthesizeTone({ frequency, gain }: (typeof TONES)['lowTone'], sampleCount: number): Float32Array {
  return new Float32Array(sampleCount).map((_, index) => {
    const seconds = index / SAMPLE_RATE;
    const phase = 2 * Math.PI * frequency * seconds;
    const envelope =
      smoothstep(0.012, 0.026, seconds) * Math.exp(-9 * seconds) * smoothstep(0.95, 0.6, index / sampleCount);
    return gain * envelope * (Math.sin(phase) + 0.2 * Math.exp(-30 * seconds) * Math.sin(4 * phase));
  });
}

/** Mono samples. Every cue starts and ends in silence, so the loop has no click at its seam. */
export function synthesizeSound(cues: SoundCue[], totalSeconds: number): Float32Array {
  const track = new Float32Array(Math.round(totalSeconds * SAMPLE_RATE));
  for (const { sound, startSeconds, seconds } of cues) {
    const start = Math.round(startSeconds * SAMPLE_RATE);
    const sampleCount = Math.min(Math.round(seconds * SAMPLE_RATE), track.length - start);
    const samples =
      sound === 'inhale' || sound === 'exhale'
        ? synthesizeBreath(BREATHS[sound], sampleCount)
        : synthesizeTone(TONES[sound], sampleCount);
    samples.forEach((sample, index) => (track[start + index]! += sample));
  }
  return track;
}
