import { createSequence, defineMotion, derivePose, keepWithin, reachRange, STANDING } from '../../authoring';
import { createStepBox, createStepUpPoses } from '../lunge/shared/step-ups';
import { ARMS_BACK } from './shared/arm-poses';
import { createSquatBottom, SQUAT_DEFAULTS } from './shared/squats';

const BOX_HEIGHT = 0.4;

const standing = derivePose(STANDING, { arms: { axes: 'world' } });
const { footOnStep, ascent, top } = createStepUpPoses(standing, BOX_HEIGHT);

const dip = derivePose(createSquatBottom(standing, { pitch: 46, kneeFlexion: 78, balanceOffset: 0 }), {
  arms: ARMS_BACK,
});

const takeoff = derivePose(standing, {
  pelvis: { y: 0.97, z: 0.11, pitch: 12 },
  arms: { flexion: 45, elbow: 40 },
  legs: { heelRaise: 38 },
});

const tuck = derivePose(takeoff, {
  pelvis: { y: 1.1, z: 0.21, pitch: 20 },
  arms: { flexion: 105 },
  legs: { target: [0.135, 0.32, 0.28], heelRaise: 20 },
});

const touchdown = derivePose(top, {
  pelvis: { y: 1.18, z: 0.3, pitch: 26 },
  arms: { flexion: 70, elbow: 40 },
  legs: { heelRaise: 10 },
});

const landing = derivePose(createSquatBottom(top, { pitch: 38, kneeFlexion: 90 }), {
  arms: { flexion: 52, elbow: 40 },
});

const footOffBox = derivePose(standing, {
  pelvis: { z: 0, pitch: 6 },
  leftLeg: { target: [0.135, BOX_HEIGHT + 0.03, 0.22], heelRaise: 15 },
});

export default defineMotion({
  ...SQUAT_DEFAULTS,
  timeline: createSequence(standing, [
    { to: dip, seconds: 0.7, breath: 'inhale' },
    { to: takeoff, seconds: 0.33, easing: 'accelerate', breath: 'exhale' },
    { to: touchdown, via: [tuck], seconds: 0.5, jumpHeight: 0.27, easing: 'linear' },
    { to: landing, seconds: 0.27, pauseSeconds: 0.1, easing: 'decelerate', isPeak: true },
    { to: top, seconds: 0.7, pauseSeconds: 0.2 },
    { to: footOnStep, via: ascent.toReversed(), seconds: 1.3, breath: 'inhale' },
    { to: standing, via: [footOffBox], seconds: 0.9, pauseSeconds: 0.3 },
  ]),
  gear: [createStepBox(BOX_HEIGHT)],
  secondaryMuscles: ['calves', 'hamstrings'],
  cameras: [
    { azimuth: 52, elevation: 10 },
    { azimuth: 98, elevation: 6 },
  ],
  contacts: [],
  isBallistic: true,
  rules: [reachRange('kneeHeight', [0.95, 1.3]), keepWithin('hipAboveKnee', [0, 0.5])],
});
