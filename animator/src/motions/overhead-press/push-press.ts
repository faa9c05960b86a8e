import {
  bendKnees,
  createBarbell,
  createSequence,
  defineMotion,
  derivePose,
  keepWithin,
  limitTravel,
  STANDING,
} from '../../authoring';
import { holdBarAtForehead, holdBarBelowChin, holdBarOverhead, STANDING_CHEST_UP } from './shared/barbell-poses';

const racked = holdBarBelowChin(STANDING_CHEST_UP);
const dip = derivePose(racked, { pelvis: { pitch: 4 }, goals: { 'pelvis.y': bendKnees(56) } });
const pastFace = holdBarAtForehead(STANDING_CHEST_UP);
const drive = derivePose(holdBarBelowChin(STANDING_CHEST_UP, 0.08), { legs: { heelRaise: 12 } });
const cushion = derivePose(racked, { pelvis: { pitch: 3 }, goals: { 'pelvis.y': bendKnees(32) } });

export default defineMotion({
  timeline: createSequence(racked, [
    { to: dip, seconds: 0.55, breath: 'inhale' },
    {
      to: holdBarOverhead(STANDING),
      via: [drive, pastFace],
      seconds: 0.85,
      pauseSeconds: 0.5,
      breath: 'exhale',
      isPeak: true,
    },
    { to: cushion, via: [pastFace], seconds: 1.1, breath: 'inhale' },
    { to: racked, seconds: 0.5, pauseSeconds: 0.4 },
  ]),
  gear: [createBarbell()],
  primaryMuscles: ['frontDelts', 'sideDelts'],
  secondaryMuscles: ['triceps', 'quads', 'abs'],
  cameras: [
    { azimuth: 30, elevation: 5 },
    { azimuth: -56, elevation: 5 },
  ],
  contacts: ['foot'],
  isBallistic: true,
  rules: [
    limitTravel('kneeFlexion', [35, 60]),
    keepWithin('trunkLean', [0, 8]),
    keepWithin('kneeTracking', [-0.025, 0.06]),
  ],
  thumbnail: { pose: 'middle', cameraIndex: 1 },
});
