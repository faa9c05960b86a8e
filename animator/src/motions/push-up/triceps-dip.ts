import { createDipBars, createPose, defineMotion, DIP_BARS, placeLandmark } from '../../authoring';
import { createDipRep, DIP } from './shared/dip-form';

const suspended = createPose({
  legs: { axes: 'world', flexion: 6, knee: 45, ankle: -25 },
  goals: { 'pelvis.z': placeLandmark('centerOfMass', 'z', 0) },
});

export default defineMotion({
  ...DIP,
  timeline: createDipRep(suspended, [DIP_BARS.halfWidth, DIP_BARS.height, 0]),
  gear: [createDipBars()],
  cameras: [
    { azimuth: 75, elevation: 6 },
    { azimuth: -135, elevation: 8 },
  ],
  contacts: ['hand'],
});
