import {
  createRep,
  createSeated,
  defineMotion,
  derivePose,
  keepWithin,
  reachRange,
  straightenElbows,
} from '../../authoring';
import { createLatPulldownMachine } from '../../gear/machines/lat-pulldown-machine';
import { SLIGHT_RECLINE } from './shared/pulldown';

const top = derivePose(createSeated({ recline: 8 }), {
  leftArm: {
    anchor: 'leftShoulder',
    target: [-0.04, 0.58, 0.26],
    palm: 'inward',
    hand: 'grip',
    elbowDirection: [0.4, -0.4, 1],
  },
  rightArm: {
    anchor: 'rightThigh',
    target: [0, 0.012, -0.12],
    palm: 'down',
    fingers: [0.4, -0.1, 1],
    elbowDirection: [0.6, -0.5, -1],
  },
  goals: { 'leftArm.y': straightenElbows('left') },
});

const bottom = derivePose(top, {
  spine: { flexion: -6 },
  leftArm: { target: [0.07, 0, 0.21], elbowDirection: [0.25, -1, -0.1], retraction: 10, shrug: -4 },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'concentric', concentricSeconds: 1.1 }),
  gear: [createLatPulldownMachine('handle')],
  primaryMuscles: ['leftLats'],
  secondaryMuscles: ['leftBiceps', 'leftMidBack'],
  cameras: [
    { azimuth: -58, elevation: 6 },
    { azimuth: 146, elevation: 6 },
  ],
  contacts: ['foot', 'pelvis'],
  rules: [SLIGHT_RECLINE, keepWithin('spineSideBend', [-4, 4]), reachRange('armElevation', [0, 30], 'left')],
  thumbnail: { pose: 'middle' },
});
