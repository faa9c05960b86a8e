import { createDumbbells, createSequence, defineMotion, derivePose, keepWithin } from '../../authoring';
import { createChestSupportBench } from '../../gear/chest-support-bench';
import { CHEST_SUPPORTED_POSTURE } from '../row/shared/chest-supported-posture';
import { UNDERHAND_GRIP } from './shared/grip-rules';

const bottom = derivePose(CHEST_SUPPORTED_POSTURE, {
  arms: {
    axes: 'world',
    flexion: 2,
    abduction: 5,
    rotation: 6,
    elbow: 10,
    supination: 82,
    hand: 'grip',
    retraction: -6,
  },
});

const top = derivePose(bottom, { arms: { elbow: 132, supination: 88 } });

export default defineMotion({
  timeline: createSequence(bottom, [
    { to: top, seconds: 1, pauseSeconds: 0.9, breath: 'exhale' },
    { to: bottom, seconds: 1.5, pauseSeconds: 0.15, breath: 'inhale' },
  ]),
  gear: [createChestSupportBench(0.42), createDumbbells()],
  primaryMuscles: ['biceps'],
  secondaryMuscles: ['brachialis', 'forearms'],
  cameras: [
    { azimuth: -40, elevation: 6 },
    { azimuth: 80, elevation: 6 },
  ],
  contacts: ['foot', 'chest'],
  rules: [keepWithin('armElevation', [48, 62]), UNDERHAND_GRIP],
  thumbnail: { pose: 'middle' },
});
