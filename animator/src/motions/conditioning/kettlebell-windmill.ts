import {
  bendElbows,
  createKettlebells,
  createPose,
  createRep,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  straightenKnees,
} from '../../authoring';
import { RIGHT_ARM_VERTICAL, VERTICAL_ARM_RULES } from './shared/overhead-kettlebell';

const upright = createPose(RIGHT_ARM_VERTICAL, {
  pelvis: { x: -0.03, z: -0.02, yaw: 20 },
  spine: { twist: -14 },
  neck: { flexion: -28, twist: -38 },
  leftArm: { anchor: 'leftKnee', target: [0.02, 0.33, 0.1], palm: [-0.3, 0, -1], hand: 'flat' },
  leftLeg: { target: [0.32, 0, 0.1], toeOut: 48 },
  rightLeg: { target: [-0.2, 0, 0.07], toeOut: -35 },
  goals: { 'pelvis.y': straightenKnees(), 'leftArm.y': bendElbows(12, 'left') },
});

const folded = derivePose(upright, {
  pelvis: { x: -0.16, z: -0.12, yaw: 42, pitch: 66, roll: 16, twist: -28 },
  spine: { twist: -48 },
  neck: { flexion: -5, twist: -62 },
  leftArm: { target: [0, -0.25, 0.1] },
  // Offsets the turn of the shoulder, so that the bell stays behind the forearm.
  rightArm: { supination: 15 },
  goals: { 'leftArm.y': bendElbows(12, 'left') },
});

export default defineMotion({
  timeline: createRep(upright, folded, { firstPhase: 'eccentric', concentricSeconds: 1.4 }),
  gear: [createKettlebells('right')],
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'rightSideDelts', 'rightFrontDelts', 'hamstrings'],
  cameras: [
    { azimuth: -8, elevation: 8 },
    { azimuth: -62, elevation: 10 },
  ],
  contacts: ['foot'],
  rules: [...VERTICAL_ARM_RULES, reachRange('trunkLean', [60, 85]), keepWithin('spineSideBend', [-8, 8])],
  thumbnail: { cameraIndex: 0 },
});
