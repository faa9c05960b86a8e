import { derivePose, SUPINE } from '../../../authoring';

/** The left thigh is vertical with its knee bent, and the hands are about to take hold on either side of it. */
export const SUPINE_KNEE_RAISED = derivePose(SUPINE, {
  leftLeg: { flexion: 180, abduction: 0, knee: 100, ankle: -15 },
  arms: { hand: 'relaxed' },
  leftArm: {
    anchor: 'leftHip',
    target: [0.14, 0.3, -0.06],
    palm: 'inward',
    elbowDirection: [1, -0.3, -0.6],
    retraction: -8,
  },
  rightArm: {
    anchor: 'leftHip',
    target: [-0.16, 0.3, -0.06],
    palm: 'inward',
    elbowDirection: [1, -0.3, -0.6],
    retraction: -8,
  },
});
