import { bendKnees, createBox, createRep, defineMotion, derivePose, STANDING, straightenKnees } from '../../authoring';
import { HANDS_CLASPED } from '../squat/shared/arm-poses';
import { STEP_UP_DEFAULTS } from './shared/step-ups';

const BOX_HEIGHT = 0.3;

const footOnBox = derivePose(STANDING, {
  pelvis: { x: 0.07, z: -0.11, pitch: 14 },
  arms: HANDS_CLASPED,
  leftLeg: { target: [0.3, BOX_HEIGHT, 0.075], toeOut: 18 },
  rightLeg: { target: [-0.03, 0, 0.075] },
});

const weightShifted = derivePose(footOnBox, {
  pelvis: { x: 0.17, z: -0.13, pitch: 24 },
  neck: { flexion: -10 },
  rightLeg: { heelRaise: 15 },
  goals: { 'pelvis.y': bendKnees(14) },
});

const top = derivePose(footOnBox, {
  pelvis: { x: 0.25, y: BOX_HEIGHT + 0.94, z: -0.02, pitch: 2 },
  rightLeg: { target: [0.1, BOX_HEIGHT + 0.015, 0.075], heelRaise: 12 },
  goals: { 'pelvis.y': straightenKnees('left') },
});

export default defineMotion({
  ...STEP_UP_DEFAULTS,
  timeline: createRep(footOnBox, top, { firstPhase: 'concentric', via: [weightShifted], concentricSeconds: 1.4 }),
  gear: [createBox([0.45, BOX_HEIGHT, 0.5], { x: 0.41 })],
  cameras: [
    { azimuth: 2, elevation: 8 },
    { azimuth: 42, elevation: 10 },
  ],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
