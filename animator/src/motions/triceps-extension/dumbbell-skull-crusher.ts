import { createDumbbells, createFlatBench, defineMotion, placeLandmark, type PoseChanges } from '../../authoring';
import { createSkullCrusher } from './shared/skull-crusher';

const neutralGrip: PoseChanges = { goals: { 'arms.abduction': placeLandmark('leftGrip', 'x', 0.16) } };

export default defineMotion({
  ...createSkullCrusher(neutralGrip, 114),
  gear: [createFlatBench({ z: -0.35 }), createDumbbells()],
  cameras: [
    { azimuth: 80, elevation: 12 },
    { azimuth: -38, elevation: 28 },
  ],
  thumbnail: { pose: 'middle', cameraIndex: 0 },
});
