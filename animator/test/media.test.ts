import { describe, expect, test } from 'vitest';
import { createBarbell, createRep, createSequence, derivePose, STANDING, type Motion } from '../src/authoring';
import { VIDEO_SIZE } from '../src/media/encode-video';
import { hashInputs } from '../src/media/input-hash';
import { listSoundCues } from '../src/media/sound-cues';
import { synthesizeSound } from '../src/media/synthesize-sound';
import { animateMotion } from '../src/motion/animate';
import { loadMotion } from '../src/motion/load-motions';
import { layOutViewports } from '../src/render/framing';
import { createRasterTarget, rasterizeTriangles, VERTEX_STRIDE } from '../src/render/rasterizer';
import { createStillMotion } from './fixtures/violations';

describe('input hash', () => {
  const base = createStillMotion(STANDING);
  const bentElbows = derivePose(STANDING, { arms: { elbow: 12 } });
  const hashMotion = (motion: Motion) => hashInputs(motion, animateMotion(motion));

  test('ignores what only the checks read', () => {
    expect(hashMotion({ ...base, family: 'curl', contacts: ['foot'] })).toBe(hashMotion(base));
  });

  test.each<[string, Partial<Motion>]>([
    ['a pose', { timeline: createSequence(bentElbows, [{ to: bentElbows, seconds: 0.2 }]) }],
    ['the gear', { gear: [createBarbell()] }],
    ['a muscle', { secondaryMuscles: ['abs'] }],
    ['a camera', { cameras: [base.cameras[0], { azimuth: 0, elevation: 0 }] }],
  ])('changes with %s', (_, changes) => {
    expect(hashMotion({ ...base, ...changes })).not.toBe(hashMotion(base));
  });
});

describe('sound', () => {
  const cues = listSoundCues(createRep(STANDING, STANDING, { firstPhase: 'eccentric', concentricSeconds: 1 }));
  const track = synthesizeSound(cues, 91 / 30);
  const measurePeak = (samples: Float32Array) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

  test('the exhale starts with the effort', () => {
    expect(cues.find(({ sound }) => sound === 'exhale')?.startSeconds).toBeCloseTo(1.5 + 5 / 30);
  });

  test('is silent on both sides of the seam', () => {
    expect(Math.max(measurePeak(track.subarray(0, 200)), measurePeak(track.subarray(-200)))).toBeLessThan(1e-4);
  });

  test('is audible and does not clip', () => {
    expect(measurePeak(track)).toBeGreaterThan(0.05);
    expect(measurePeak(track)).toBeLessThan(0.5);
  });
});

describe('layout', () => {
  async function listViewportOrigins(id: string) {
    return layOutViewports(animateMotion(await loadMotion(id)), VIDEO_SIZE).map(({ left, top }) => [left, top]);
  }

  test('standing figures are side by side', async () => {
    expect(await listViewportOrigins('dumbbell-curl')).toEqual([
      [0, 0],
      [640, 0],
    ]);
  });

  test('lying figures are stacked', async () => {
    expect(await listViewportOrigins('plank')).toEqual([
      [0, 0],
      [0, 360],
    ]);
  });
});

test('two triangles that form a square cover exactly its samples', () => {
  const target = createRasterTarget(8, 8, [0.375, 0.875, 0.125, 0.625]);
  const vertices = new Float32Array(4 * VERTEX_STRIDE);
  [
    [1, 1],
    [1, 6],
    [6, 6],
    [6, 1],
  ].forEach((corner, index) => vertices.set([...corner, 1], index * VERTEX_STRIDE));
  rasterizeTriangles(target, vertices, 0, Uint32Array.from([0, 1, 2, 0, 2, 3]));
  expect(target.depths.filter((depth) => depth === 1)).toHaveLength(5 * 5 * 4);
});
