import {
  alternateSides,
  createSequence,
  defineMotion,
  derivePose,
  HANDS_BEHIND_HEAD,
  limitTravel,
  mirrorPose,
  SUPINE,
} from '../../authoring';
import { createSupineMat, curlTrunk, HEELS_OFF_FLOOR, SUPINE_CAMERAS } from '../trunk-flexion/shared/supine';

const turnedLeft = derivePose(SUPINE, curlTrunk(44), {
  spine: { twist: 42 },
  neck: { twist: 10 },
  arms: HANDS_BEHIND_HEAD,
  leftLeg: { flexion: 208, abduction: -1, knee: 112 },
  rightLeg: { flexion: 110, knee: 5 },
});

export default defineMotion({
  timeline: alternateSides(
    createSequence(turnedLeft, [{ to: mirrorPose(turnedLeft), seconds: 1.2, pauseSeconds: 0.3, breath: 'exhale' }]),
  ),
  gear: [createSupineMat()],
  primaryMuscles: ['obliques', 'abs'],
  secondaryMuscles: ['hipFlexors', 'quads'],
  cameras: SUPINE_CAMERAS,
  contacts: ['pelvis'],
  rules: [HEELS_OFF_FLOOR, limitTravel('spineTwist', [60, 90]), limitTravel('kneeFlexion', [90, 125])],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
