import { createFixedGear, defineMotion, derivePose, keepWithin } from '../../authoring';
import { buildBall, placeHeelsOnBall } from './shared/ball-bridge';
import { BRIDGE_BOTTOM, raiseHips, RIBS_DOWN_RULE } from './shared/bridge';
import { createPausedRep } from './shared/paused-rep';

const BALL_Z = 0.572;

const bottom = derivePose(BRIDGE_BOTTOM, placeHeelsOnBall(BALL_Z, -8, -70));
const top = derivePose(raiseHips(bottom, 44, 13), { legs: { heelRaise: -42 } });

export default defineMotion({
  timeline: createPausedRep(bottom, top),
  gear: [createFixedGear([buildBall(BALL_Z)])],
  primaryMuscles: ['glutes'],
  secondaryMuscles: ['hamstrings', 'abs'],
  cameras: [
    { azimuth: 92, elevation: 6 },
    { azimuth: -64, elevation: 14 },
  ],
  contacts: ['foot', 'chest', 'head', 'hand'],
  rules: [RIBS_DOWN_RULE, keepWithin('kneeFlexion', [72, 105])],
  thumbnail: { cameraIndex: 0 },
});
