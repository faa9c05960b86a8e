import { bendKnees, createBox, createRep, defineMotion, derivePose, STANDING, straightenKnees } from '../../authoring';
import { HANDS_CLASPED } from '../squat/shared/arm-poses';
import { STEP_UP_DEFAULTS } from './shared/step-ups';

const BOX_HEIGHT = 0.3;

const footOnBox = derivePose(STANDING, {
  pelvis: { x: 0.02, z: -0.1, pitch: 14 },
  arms: HANDS_CLASPED,
  leftLeg: { target: [0.3, BOX_HEIGHT, 0.075], toeOut: 14 },
  rightLeg: { target: [-0.1, 0, 0.075] },
});

const weightShifted = derivePose(footOnBox, {
  pelvis: { x: 0.14, z: -0.13, pitch: 24 },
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
  timeline: createRep(footOnBox, top, { firstPhase: 'concentric', via: [weightShifted], concentricSeconds: 1.3 }),
  gear: [createBox([0.45, BOX_HEIGHT, 0.5], { x: 0.41 })],
  cameras: [
    { azimuth: 6, elevation: 8 },
    { azimuth: -48, elevation: 10 },
  ],
  thumbnail: { pose: 'start', cameraIndex: 0 },
});
