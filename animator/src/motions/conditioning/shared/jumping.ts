import { bendKnees, type PoseChanges } from '../../../authoring';

/** On the toes with the body extended, as the feet leave or meet the floor. */
export const TAKEOFF: PoseChanges = {
  pelvis: { z: 0, pitch: 4 },
  legs: { heelRaise: 35 },
  goals: { 'pelvis.y': bendKnees(20) },
};

/** The dip before a jump, or the soft landing after it. */
export const QUARTER_SQUAT: PoseChanges = {
  pelvis: { y: 0.8, pitch: 32 },
  neck: { flexion: -14 },
  goals: { 'pelvis.y': bendKnees(68) },
};
