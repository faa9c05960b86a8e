import {
  createSequence,
  defineMotion,
  derivePose,
  limitTravel,
  mirrorPose,
  PALMS_DOWN,
  restPart,
  SUPINE,
} from '../../authoring';
import { createSupineMat, HEELS_OFF_FLOOR, LOWER_BACK_DOWN, STRAIGHT_KNEES, SUPINE_CAMERAS } from './shared/supine';

const leftLegUp = derivePose(SUPINE, {
  arms: { ...PALMS_DOWN, target: [0.125, 0, 0.04], fingers: [-0.5, 0, 1], retraction: 8, elbowDirection: [1, 0, 0] },
  leftLeg: { flexion: 121, abduction: 0, ankle: -40 },
  rightLeg: { flexion: 103, abduction: 0, ankle: -40 },
  // The pelvis lies on the hands.
  goals: { 'pelvis.y': restPart('pelvis', 0.008) },
});

const rightLegUp = mirrorPose(leftLegUp);
const KICK_SECONDS = 0.43;

export default defineMotion({
  timeline: createSequence(leftLegUp, [
    { to: rightLegUp, seconds: KICK_SECONDS, breath: 'exhale' },
    { to: leftLegUp, seconds: KICK_SECONDS },
    { to: rightLegUp, seconds: KICK_SECONDS, breath: 'inhale' },
    { to: leftLegUp, seconds: KICK_SECONDS },
  ]),
  gear: [createSupineMat()],
  primaryMuscles: ['abs'],
  secondaryMuscles: ['obliques', 'hipFlexors', 'quads'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis', 'chest', 'head', 'hand'],
  rules: [LOWER_BACK_DOWN, STRAIGHT_KNEES, HEELS_OFF_FLOOR, limitTravel('hipFlexion', [12, 25])],
  thumbnail: { cameraIndex: 0 },
});
