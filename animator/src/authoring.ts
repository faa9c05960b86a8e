// Everything that a motion file needs, apart from its machine and its family's shared code.
export * from './checks/rules';
export * from './gear/bands';
export * from './gear/barbells';
export * from './gear/cables';
export * from './gear/gear';
export * from './gear/hand-weights';
export * from './gear/primitives';
export * from './gear/supports';
export * from './motion/motion';
export * from './motion/postures';
export * from './motion/timelines';
export * from './rig/derive-pose';
export * from './rig/goals';
export * from './rig/mirror-pose';
export * from './rig/pose';
export * from './rig/skeleton';
