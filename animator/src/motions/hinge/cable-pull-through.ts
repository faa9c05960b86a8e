import {
  bendKnees,
  createCableStation,
  createRep,
  defineMotion,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  STANDING,
  straightenElbows,
} from '../../authoring';
import { reverseGrips } from '../../gear/reversed-grips';
import { STRAIGHT_ARMS_RULE } from './shared/pull';

const top = derivePose(STANDING, {
  pelvis: { pitch: 3 },
  arms: {
    anchor: 'shoulder',
    target: [0.035, -0.6, 0.15],
    thumb: [0, 0.5, 1],
    hand: 'grip',
    elbowDirection: [1, -0.3, -0.6],
    retraction: -14,
  },
  legs: { target: [0.29, 0, 0.075], toeOut: 14 },
  // The body leans forward against the cable.
  goals: { 'arms.reach': straightenElbows(), 'pelvis.z': keepOverMidFoot('centerOfMass', 0.03) },
});

const bottom = derivePose(top, {
  pelvis: { pitch: 72 },
  spine: { flexion: -3 },
  neck: { flexion: -12 },
  arms: { target: [0.035, -0.52, -0.34], thumb: [0, -0.3, 1] },
  goals: { 'arms.reach': straightenElbows(), 'pelvis.y': bendKnees(34) },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric', concentricSeconds: 1.1 }),
  gear: [reverseGrips(createCableStation({ pulley: [0, 0.2, -1.15], attachment: 'rope' }))],
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['hamstrings', 'lowerBack'],
  cameras: [
    { azimuth: 60, elevation: 8 },
    { azimuth: 126, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [STRAIGHT_ARMS_RULE, keepWithin('kneeFlexion', [0, 40])],
});
