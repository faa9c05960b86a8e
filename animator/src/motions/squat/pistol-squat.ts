import {
  alignLandmark,
  bendKnees,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  STANDING,
} from '../../authoring';
import { ARMS_FORWARD } from './shared/arm-poses';

const top = derivePose(STANDING, {
  arms: ARMS_FORWARD,
  leftLeg: { target: [0.08, 0, 0.075], toeOut: 8 },
  rightLeg: { axes: 'world', flexion: 38, abduction: 3, knee: 4 },
  goals: {
    'pelvis.x': alignLandmark('centerOfMass', 'x', 'leftMidFoot', -0.02),
    'pelvis.z': alignLandmark('centerOfMass', 'z', 'leftMidFoot'),
  },
});

const bottom = derivePose(top, {
  pelvis: { pitch: 29 },
  spine: { flexion: 10 },
  neck: { flexion: -22 },
  rightLeg: { flexion: 84 },
  goals: { 'pelvis.y': bendKnees(138) },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric', concentricSeconds: 1.4 }),
  primaryMuscles: ['leftQuads', 'leftGlutes'],
  secondaryMuscles: ['leftHamstrings', 'abs'],
  cameras: [
    { azimuth: 42, elevation: 10 },
    { azimuth: 96, elevation: 6 },
  ],
  contacts: ['leftFoot'],
  rules: [reachRange('kneeFlexion', [130, 150], 'left'), keepWithin('kneeFlexion', [0, 10], 'right')],
  thumbnail: { cameraIndex: 1 },
});
