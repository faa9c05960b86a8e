import { MAN, WOMAN, type Body } from '../body/bodies';
import type { Part } from '../gear/gear';
import type { CameraAngle, MotionDefinition } from './motion';
import { sampleTimeline, type PoseSample } from './sample-timeline';

export interface Frame extends PoseSample {
  parts: Part[];
}

/** One loop of a motion, performed by one body in front of one camera. */
export interface Animation {
  body: Body;
  cameraAngle: CameraAngle;
  /** Frames that show the same scene share one object. */
  frames: Frame[];
  peakIndex: number;
  finalSample: PoseSample;
}

function animateBody({ timeline, gear = [] }: MotionDefinition, body: Body, cameraAngle: CameraAngle): Animation {
  const { samples, peakIndex, finalSample } = sampleTimeline(timeline, body);
  const setup = { start: samples[0]!.skeleton, peak: samples[peakIndex]!.skeleton };
  const assemblies = gear.map((assemble) => assemble(setup));
  const fixedParts: Part[] = assemblies
    .flatMap((assembly) => assembly.fixedParts ?? [])
    .map((part) => ({ ...part, isFixed: true }));
  const createFrame = (sample: PoseSample): Frame => ({
    ...sample,
    parts: fixedParts.concat(...assemblies.map((assembly) => assembly.getMovingParts?.(sample.skeleton) ?? [])),
  });
  const framesBySample = new Map([...new Set(samples)].map((sample) => [sample, createFrame(sample)]));
  return {
    body,
    cameraAngle,
    frames: samples.flatMap((sample) => framesBySample.get(sample) ?? []),
    peakIndex,
    finalSample,
  };
}

export function animateMotion(motion: MotionDefinition): [Animation, Animation] {
  return [animateBody(motion, WOMAN, motion.cameras[0]), animateBody(motion, MAN, motion.cameras[1])];
}
