import {
  createDeclineBench,
  createRep,
  DECLINE_SUPINE,
  defineMotion,
  derivePose,
  limitTravel,
  reachRange,
} from '../../authoring';
import { FINGERTIPS_BEHIND_EARS, SUPINE_CAMERAS } from './shared/supine';

// World axes keep the legs on the rollers while the pelvis tilts.
const lying = derivePose(DECLINE_SUPINE, {
  neck: { flexion: 8 },
  arms: FINGERTIPS_BEHIND_EARS,
  legs: { axes: 'world', flexion: 130 },
});

// The pelvis tilts back, which keeps the lower back on the pad.
const curled = derivePose(lying, { pelvis: { pitch: -122 }, spine: { flexion: 52 }, neck: { flexion: 14 } });

export default defineMotion({
  timeline: createRep(lying, curled, { firstPhase: 'concentric' }),
  gear: [createDeclineBench()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis', 'shin'],
  rules: [reachRange('spineFlexion', [45, 60]), limitTravel('hipFlexion', [0, 15])],
});
