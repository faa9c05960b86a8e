import { createDumbbells, createMat, createRep, defineMotion, derivePose, restPart, SIDE_LYING } from '../../authoring';
import { EXTERNAL_ROTATION_RULES } from './shared/rules';

const bottom = derivePose(SIDE_LYING, {
  legs: { flexion: 40, knee: 75 },
  rightArm: { flexion: 165, elbow: 70 },
  goals: { 'rightArm.abduction': restPart('rightElbow'), 'rightArm.rotation': restPart('rightHand') },
  leftArm: { flexion: 6, abduction: 4, rotation: -38, elbow: 90, hand: 'grip' },
});

const top = derivePose(bottom, { leftArm: { rotation: 68, retraction: 5 } });

export default defineMotion({
  timeline: createRep(bottom, top, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createMat(), createDumbbells('left')],
  primaryMuscles: ['leftRotatorCuff', 'leftRearDelts'],
  cameras: [
    { azimuth: -48, elevation: 16 },
    { azimuth: -150, elevation: 26 },
  ],
  contacts: ['pelvis', 'rightShoulder', 'rightFoot'],
  rules: EXTERNAL_ROTATION_RULES,
});
