import {
  createRep,
  createSplitStance,
  defineMotion,
  derivePose,
  keepWithin,
  mirrorPose,
  reachRange,
  restOnSphere,
  straightenElbows,
  type Triple,
} from '../../authoring';
import { createLandmine, LANDMINE_GRIP_DISTANCE, LANDMINE_PIVOT_HEIGHT } from '../../gear/landmine';

const PIVOT: Triple = [0.18, LANDMINE_PIVOT_HEIGHT, 1.55];

// The end of the bar moves on a sphere about the pivot.
const handOnBarEnd = restOnSphere('leftHand', PIVOT, LANDMINE_GRIP_DISTANCE);

const racked = derivePose(mirrorPose(createSplitStance(0.5)), {
  leftLeg: { heelRaise: 20 },
  leftArm: {
    anchor: 'leftShoulder',
    target: [0, 0, 0.19],
    thumb: [0, 0.4, -0.92],
    hand: 'grip',
    elbowDirection: [0.25, -1, 0],
  },
  rightArm: { abduction: 12, elbow: 18, hand: 'fist' },
  goals: { 'leftArm.y': handOnBarEnd },
});

const halfway = derivePose(racked, {
  pelvis: { pitch: 7 },
  leftArm: { target: [0, 0.2, 0.33], thumb: [0, 0.44, -0.9], retraction: -4 },
  goals: { 'leftArm.y': handOnBarEnd },
});

const lockout = derivePose(racked, {
  pelvis: { pitch: 10 },
  leftArm: { target: [0, 0.42, 0.47], thumb: [0, 0.8, -0.6], retraction: -10 },
  goals: { 'leftArm.y': handOnBarEnd, 'leftArm.z': straightenElbows('left') },
});

export default defineMotion({
  timeline: createRep(racked, lockout, { firstPhase: 'concentric', via: [halfway] }),
  gear: [createLandmine(PIVOT, 'leftGrip')],
  primaryMuscles: ['leftFrontDelts'],
  secondaryMuscles: ['leftChest', 'leftTriceps', 'abs'],
  cameras: [
    { azimuth: 90, elevation: 5 },
    { azimuth: -32, elevation: 8 },
  ],
  contacts: ['foot'],
  rules: [
    reachRange('armElevation', [120, 155], 'left'),
    reachRange('elbowFlexion', [0, 12], 'left'),
    keepWithin('spineTwist', [-4, 4]),
  ],
  thumbnail: { cameraIndex: 0 },
});
