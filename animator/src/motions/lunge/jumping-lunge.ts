import {
  alternateSides,
  bendKnees,
  createSequence,
  defineMotion,
  derivePose,
  mirrorPose,
  type ArmChanges,
} from '../../authoring';
import { createLungeBottom, createLungeStance, LUNGE_DEFAULTS } from './shared/lunges';

const BENT_ARMS: ArmChanges = { abduction: 12, elbow: 85, hand: 'fist' };

const bottom = derivePose(createLungeBottom(BENT_ARMS), { leftArm: { flexion: -42 }, rightArm: { flexion: 42 } });

const takeoff = derivePose(createLungeStance(BENT_ARMS), {
  pelvis: { z: -0.37 },
  leftArm: { flexion: -15 },
  rightArm: { flexion: 35 },
  leftLeg: { heelRaise: 14 },
  rightLeg: { heelRaise: 55 },
  goals: { 'pelvis.y': bendKnees(30) },
});

const legsPassing = derivePose(takeoff, {
  pelvis: { y: 0.95 },
  arms: { flexion: 35 },
  legs: { target: [0.135, 0, -0.375], toeOut: 4, heelRaise: 35 },
});

export default defineMotion({
  ...LUNGE_DEFAULTS,
  timeline: alternateSides(
    createSequence(bottom, [
      { to: takeoff, seconds: 0.4, easing: 'accelerate', breath: 'exhale' },
      { to: mirrorPose(takeoff), via: [legsPassing], seconds: 0.53, jumpHeight: 0.2, easing: 'linear' },
      {
        to: mirrorPose(bottom),
        seconds: 0.43,
        pauseSeconds: 0.35,
        easing: 'decelerate',
        breath: 'inhale',
        isPeak: true,
      },
    ]),
  ),
  secondaryMuscles: ['hamstrings', 'calves'],
  contacts: ['foot'],
  isBallistic: true,
  thumbnail: { pose: 'start', cameraIndex: 1 },
});
