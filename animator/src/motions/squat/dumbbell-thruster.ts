import { createDumbbells, defineMotion, derivePose, straightenElbows } from '../../authoring';
import { SQUAT_STANCE } from './shared/squats';
import { createThruster, THRUSTER_DEFAULTS } from './shared/thrusters';

const racked = derivePose(SQUAT_STANCE, {
  arms: {
    anchor: 'shoulder',
    axes: 'chest',
    target: [0.21, 0.12, 0.14],
    thumb: [0, -0.1, -1],
    hand: 'grip',
    elbowDirection: [0.15, -1, 0.8],
  },
});

const midPress = derivePose(racked, { arms: { target: [0.22, 0.38, 0.1], elbowDirection: [0.3, -0.5, 1] } });

const overhead = derivePose(racked, {
  arms: { target: [0.2, 0.68, 0.02], elbowDirection: [0.4, 0, 1] },
  goals: { 'arms.y': straightenElbows() },
});

export default defineMotion({
  ...THRUSTER_DEFAULTS,
  timeline: createThruster({
    racked,
    bottomArms: { target: [0.21, 0.16, 0.11], elbowDirection: [0.15, -0.5, 1] },
    midPress,
    overhead,
  }),
  gear: [createDumbbells()],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
