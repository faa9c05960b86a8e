import {
  createHold,
  createMat,
  defineMotion,
  derivePose,
  HALF_KNEELING,
  HANDS_ON_HIPS,
  keepWithin,
  reachRange,
} from '../../authoring';

const upright = derivePose(HALF_KNEELING, { arms: HANDS_ON_HIPS, leftLeg: { target: [0.135, 0, 0.7] } });

// The pelvis tips back, so that the hip extends instead of the lumbar spine.
const shifted = derivePose(upright, { pelvis: { pitch: -7 }, spine: { flexion: 7 }, rightLeg: { flexion: -24 } });

export default defineMotion({
  timeline: createHold(upright, shifted),
  gear: [createMat()],
  primaryMuscles: ['rightQuads', 'rightHipFlexors'],
  cameras: [
    { azimuth: -88, elevation: 6 },
    { azimuth: -40, elevation: 12 },
  ],
  contacts: ['rightKnee', 'foot'],
  rules: [
    reachRange('hipFlexion', [-32, -18], 'right'),
    keepWithin('trunkLean', [0, 10]),
    keepWithin('spineFlexion', [0, 12]),
  ],
});
