import {
  BARBELL_FLOOR_HEIGHT,
  createBarbell,
  createHinge,
  createSequence,
  defineMotion,
  derivePose,
  keepOverMidFoot,
  keepWithin,
  straightenElbows,
} from '../../authoring';
import { BARBELL_ROW } from './shared/barbell-rows';
import { ELBOW_PASSES_BACK } from './shared/row-arms';

const barOnFloor = derivePose(createHinge(80, 56), {
  arms: {
    target: [0.34, BARBELL_FLOOR_HEIGHT, 0.07],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [1, -0.6, -0.7],
    retraction: -12,
  },
  goals: { 'pelvis.pitch': straightenElbows(), 'pelvis.z': keepOverMidFoot('pelvis', -0.35) },
});

const top = derivePose(barOnFloor, {
  pelvis: { pitch: 83 },
  arms: { anchor: 'sternum', axes: 'chest', target: [0.34, -0.04, 0.03], retraction: 15 },
});

export default defineMotion({
  ...BARBELL_ROW,
  timeline: createSequence(barOnFloor, [
    { to: top, seconds: 0.6, pauseSeconds: 0.15, breath: 'exhale' },
    { to: barOnFloor, seconds: 1.2, pauseSeconds: 0.9, breath: 'inhale' },
  ]),
  gear: [createBarbell('heavy')],
  cameras: [
    { azimuth: 54, elevation: 16 },
    { azimuth: -124, elevation: 28 },
  ],
  rules: [keepWithin('trunkLean', [75, 90]), ELBOW_PASSES_BACK],
});
