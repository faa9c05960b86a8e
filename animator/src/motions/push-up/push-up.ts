import { createRep, defineMotion, derivePose, HIGH_PLANK, keepWithin, restPart } from '../../authoring';

const top = derivePose(HIGH_PLANK, { arms: { target: [0.29, 0, 0.38], elbowDirection: [0.45, -0.7, -0.6] } });

const bottom = derivePose(top, { arms: { retraction: 10 }, goals: { 'pelvis.pitch': restPart('chest', 0.08) } });

export default defineMotion({
  timeline: createRep(top, bottom, { firstPhase: 'eccentric' }),
  primaryMuscles: ['chest'],
  secondaryMuscles: ['triceps', 'frontDelts', 'abs'],
  cameras: [
    { azimuth: 86, elevation: 6 },
    { azimuth: 42, elevation: 8 },
  ],
  contacts: ['foot', 'hand'],
  rules: [keepWithin('forearmTilt', [0, 35]), keepWithin('hipFlexion', [-3, 8])],
  thumbnail: { pose: 'start', cameraIndex: 1 },
});
