import {
  createCycle,
  createMat,
  defineMotion,
  derivePose,
  keepWithin,
  mirrorPose,
  SEATED_ON_FLOOR,
} from '../../authoring';

const turnedLeft = derivePose(SEATED_ON_FLOOR, {
  pelvis: { pitch: -42 },
  spine: { flexion: 14, twist: 48 },
  neck: { flexion: 14, twist: 14 },
  arms: {
    anchor: 'sternum',
    axes: 'chest',
    target: [0, 0, 0],
    palm: 'inward',
    hand: 'flat',
    elbowDirection: [1, -0.8, 0],
  },
  leftArm: { target: [0.125, -0.1, 0.27] },
  rightArm: { target: [0.12, -0.1, 0.27] },
  legs: { target: [0.1, 0, 0.78], heelRaise: -25 },
});

export default defineMotion({
  timeline: createCycle([turnedLeft, mirrorPose(turnedLeft)], 2.8),
  gear: [createMat()],
  primaryMuscles: ['obliques'],
  secondaryMuscles: ['abs', 'hipFlexors'],
  cameras: [
    { azimuth: 72, elevation: 14 },
    { azimuth: 28, elevation: 28 },
  ],
  contacts: ['pelvis', 'foot'],
  rules: [keepWithin('trunkLean', [25, 50])],
});
