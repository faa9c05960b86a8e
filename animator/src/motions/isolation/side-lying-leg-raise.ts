import {
  createMat,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  PALMS_DOWN,
  reachRange,
  restPart,
  SIDE_LYING,
} from '../../authoring';

const lowered = derivePose(SIDE_LYING, {
  leftArm: {
    ...PALMS_DOWN,
    target: [-0.42, 0, 0.28],
    fingers: [-1, 0, 0.3],
    elbowDirection: [0.6, -1, 0.5],
    retraction: -8,
  },
  leftLeg: { flexion: -2, abduction: -4, knee: 2, ankle: 6 },
  rightLeg: { flexion: 38, knee: 85 },
  goals: { 'rightLeg.abduction': restPart('rightKnee'), 'rightLeg.rotation': restPart('rightFoot') },
});

const raised = derivePose(lowered, { leftLeg: { abduction: 44 } });

export default defineMotion({
  timeline: createRep(lowered, raised, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createMat()],
  primaryMuscles: ['leftAbductors'],
  secondaryMuscles: ['leftObliques'],
  cameras: [
    { azimuth: 6, elevation: 20 },
    { azimuth: -155, elevation: 22 },
  ],
  contacts: ['pelvis', 'rightShoulder', 'rightKnee', 'leftHand'],
  rules: [
    reachRange('hipAbduction', [38, 50], 'left'),
    keepWithin('hipFlexion', [-8, 5], 'left'),
    keepWithin('kneeFlexion', [0, 8], 'left'),
  ],
  thumbnail: { cameraIndex: 0 },
});
