import { createRep, createSeated, defineMotion, derivePose, straightenElbows } from '../../authoring';
import { createLatPulldownMachine } from '../../gear/machines/lat-pulldown-machine';

const top = derivePose(createSeated({ recline: 6 }), {
  arms: {
    anchor: 'shoulder',
    target: [0.4, 0.62, 0.17],
    thumb: 'inward',
    hand: 'grip',
    elbowDirection: [1, -0.4, 0.5],
  },
  goals: { 'arms.y': straightenElbows() },
});

const bottom = derivePose(top, {
  pelvis: { pitch: -12 },
  spine: { flexion: -10 },
  arms: { target: [0.4, 0.06, 0.135], elbowDirection: [0.5, -1, -0.25], retraction: 10, shrug: -4 },
});

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'concentric' }),
  gear: [createLatPulldownMachine()],
  primaryMuscles: ['lats'],
  secondaryMuscles: ['biceps', 'midBack', 'rearDelts'],
  cameras: [
    { azimuth: 72, elevation: 6 },
    { azimuth: 152, elevation: 8 },
  ],
  contacts: ['foot', 'pelvis'],
  thumbnail: { pose: 'middle' },
});
