import { createPose, defineMotion, placeLandmark } from '../../authoring';
import { ASSIST_DIP_GRIP, createAssistMachine } from '../../gear/machines/assist-machine';
import { createDipRep, DIP } from './shared/dip-form';

const kneeling = createPose({
  legs: { axes: 'world', flexion: 0, knee: 92, ankle: -30 },
  goals: { 'pelvis.z': placeLandmark('knee', 'z', -0.05) },
});

export default defineMotion({
  ...DIP,
  timeline: createDipRep(kneeling, ASSIST_DIP_GRIP),
  gear: [createAssistMachine()],
  cameras: [
    { azimuth: 82, elevation: 6 },
    { azimuth: -138, elevation: 8 },
  ],
  contacts: ['hand', 'knee'],
});
