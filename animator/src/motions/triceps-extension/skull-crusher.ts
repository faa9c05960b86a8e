import { createEzBar, createFlatBench, defineMotion, placeLandmark, type PoseChanges } from '../../authoring';
import { createSkullCrusher } from './shared/skull-crusher';

const overhandGrip: PoseChanges = {
  arms: { rotation: -10, supination: -70 },
  goals: { 'arms.abduction': placeLandmark('leftGrip', 'x', 0.1) },
};

export default defineMotion({
  ...createSkullCrusher(overhandGrip, 102),
  gear: [createFlatBench({ z: -0.35 }), createEzBar()],
  cameras: [
    { azimuth: 62, elevation: 16 },
    { azimuth: -32, elevation: 28 },
  ],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
