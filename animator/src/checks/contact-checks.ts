import { Vector3 } from 'three';
import { addSide, SIDES, type Side } from '../body/sides';
import type { BodyPart, PartName } from '../body/volumes';
import { rotateVector, createRotation } from '../math/vector';
import type { Animation } from '../motion/animate';
import type { Motion } from '../motion/motion';
import { getLandmark, type PosedSphere } from '../rig/skeleton';
import { summarizeReadings, type CheckResult, type Reading } from './results';
import type { Snapshot } from './snapshots';

const MAX_CONTACT_GAP = 0.018;
/** A sphere this close to a surface bears on it, and must not slide. */
const PLANTED_GAP = 0.005;
const MAX_SLIDE = 0.025;
/** A sphere whose gap changes by more than this share of its movement is lifting off or landing. */
const LIFT_OFF_SLOPE = 0.03;
/** How far the centre of mass may be outside the base of support. */
const MAX_OVERHANG = { resting: 0.02, leaningOnCable: 0.14, moving: 0.22, ballistic: 0.4 };
/** An anchor prevents tipping over an edge of the supports that is at least this far from it. */
const MIN_ANCHOR_LEVER = 0.25;

const SLIDING_PARTS: PartName[] = ['foot', 'knee', 'hand', 'elbow'];
const COMPASS_DIRECTIONS = Array.from({ length: 24 }, (_, index) =>
  rotateVector([0, 0, 1], createRotation('y', index * 15)),
);

function belongsTo({ part, side }: { part: PartName; side: Side }, bodyPart: BodyPart): boolean {
  return part === bodyPart || (bodyPart.startsWith(side) && addSide(side, part) === bodyPart);
}

/** Each sphere's gap to the floor and to nearby gear; a sphere may occur more than once. */
function listGaps({ spheres, proximities }: Snapshot, gear: 'fixed' | 'all'): { sphere: PosedSphere; gap: number }[] {
  return [
    ...spheres.map((sphere) => ({ sphere, gap: sphere.center.y - sphere.radius })),
    ...proximities.filter(({ part }) => gear === 'all' || part.isFixed),
  ];
}

export function checkHovering({ contacts }: Motion, snapshots: Snapshot[]): CheckResult[] {
  const readings = snapshots
    .filter(({ frame }) => !frame.isAirborne)
    .flatMap((snapshot) => {
      const gaps = listGaps(snapshot, 'all');
      return contacts.map((contact) => {
        const contactGaps = gaps.filter(({ sphere }) => belongsTo(sphere, contact));
        const sideGaps = SIDES.map((side) =>
          Math.min(...contactGaps.filter(({ sphere }) => sphere.side === side).map(({ gap }) => gap)),
        ).filter(Number.isFinite);
        // The trunk may lie on either side, but a pair of limbs must touch with both.
        const isTrunk = ['pelvis', 'abdomen', 'chest', 'head'].includes(contact);
        return {
          value: isTrunk ? Math.min(...sideGaps) : Math.max(...sideGaps),
          frameIndex: snapshot.frameIndex,
          subject: contact,
        };
      });
    });
  return summarizeReadings('hovering', 'm', [-Infinity, MAX_CONTACT_GAP], readings);
}

/** The gap of each sphere that bears on the floor or on fixed gear. */
function findPlantedSpheres(snapshot: Snapshot): Map<PosedSphere, number> {
  // A hand turns around the handle that it grips.
  const isGripping = ({ part, side }: PosedSphere): boolean =>
    part === 'hand' && snapshot.frame.skeleton.arms[side].hand.from === 'grip';
  return new Map(
    listGaps(snapshot, 'fixed')
      .filter(({ sphere, gap }) => gap < PLANTED_GAP && !isGripping(sphere))
      .map(({ sphere, gap }) => [sphere, Math.max(0, gap)]),
  );
}

/** Follows the planted sphere that moves least, so that rolling onto the toes or pivoting is not a slide. */
export function checkSliding({ slidingParts = [] }: Motion, sequence: Snapshot[]): CheckResult[] {
  const plantedGaps = new Map([...new Set(sequence)].flatMap((snapshot) => [...findPlantedSpheres(snapshot)]));
  const limbs = SLIDING_PARTS.flatMap((part) => SIDES.map((side) => ({ part, side })));
  const readings = limbs
    .filter((limb) => !slidingParts.some((bodyPart) => belongsTo(limb, bodyPart)))
    .flatMap(({ part, side }) => {
      const sphereIndices = sequence[0]!.spheres.flatMap((sphere, index) =>
        sphere.part === part && sphere.side === side ? index : [],
      );
      const subject = addSide(side, part);
      const drift = new Vector3();
      return sequence.slice(1).map(({ spheres, frameIndex }, previousIndex): Reading => {
        const previousSpheres = sequence[previousIndex]!.spheres;
        const [smallestMove] = sphereIndices
          .flatMap((index) => {
            const from = previousSpheres[index]!;
            const to = spheres[index]!;
            const fromGap = plantedGaps.get(from);
            const toGap = plantedGaps.get(to);
            if (fromGap === undefined || toGap === undefined) return [];
            const move = to.center.clone().sub(from.center);
            return Math.abs(toGap - fromGap) > LIFT_OFF_SLOPE * move.length() + 1e-4 ? [] : [move];
          })
          .sort((first, second) => first.lengthSq() - second.lengthSq());
        if (smallestMove) drift.add(smallestMove);
        else drift.setScalar(0);
        return { value: drift.length(), frameIndex, subject };
      });
    });
  return summarizeReadings('sliding', 'm', [-Infinity, MAX_SLIDE], readings);
}

/** The distance of the centre of mass of the body and its load outside the convex hull of its supports. */
function measureOverhang({ frame, spheres, proximities }: Snapshot): number {
  let totalMass = frame.skeleton.body.mass;
  const centerOfMass = getLandmark(frame.skeleton, 'centerOfMass');
  for (const { mass = 0, position } of frame.parts) {
    totalMass += mass;
    centerOfMass.lerp(position, mass / totalMass);
  }
  const bearingGear = proximities.filter(
    ({ part, gap }) =>
      gap < MAX_CONTACT_GAP &&
      (part.isFixed || (!part.mass && ['upholstery', 'frame', 'ball'].includes(part.material))),
  );
  const supports = [
    ...spheres.filter(({ center, radius }) => center.y - radius < MAX_CONTACT_GAP),
    ...bearingGear.map(({ sphere }) => sphere),
  ];
  // A hand also bears weight through gear that stands on the floor, such as a dumbbell or an ab wheel.
  supports.push(
    ...proximities
      .filter(({ sphere, gap }) => sphere.part === 'hand' && gap < MAX_CONTACT_GAP && sphere.center.y < 0.32)
      .map(({ sphere }) => sphere),
  );
  const anchors = bearingGear.filter(({ part, sphere }) => part.isAnchor && part.position.y > sphere.center.y);
  return Math.max(
    ...COMPASS_DIRECTIONS.flatMap((direction) => {
      const supportExtent = Math.max(...supports.map(({ center, radius }) => center.dot(direction) + 0.7 * radius));
      // Tipping over this edge of the supports would lift the anchored limb.
      const isAnchored = anchors.some(({ part }) => supportExtent - part.position.dot(direction) > MIN_ANCHOR_LEVER);
      return isAnchored ? [] : centerOfMass.dot(direction) - supportExtent;
    }),
  );
}

export function checkBalance({ isBallistic }: Motion, { frames }: Animation, snapshots: Snapshot[]): CheckResult[] {
  const readings = snapshots
    .filter(({ frame }) => !frame.isAirborne)
    .map((snapshot) => ({ value: measureOverhang(snapshot), frameIndex: snapshot.frameIndex }));
  const pausedFrames = new Set(
    frames.filter((frame, index) => frame === frames[index + 1] && frame === frames[index + 3]),
  );
  const hasCable = frames[0]!.parts.some(({ name }) => name === 'cable' || name === 'band');
  return [
    ...summarizeReadings(
      'balance at rest',
      'm',
      [-Infinity, MAX_OVERHANG[hasCable ? 'leaningOnCable' : 'resting']],
      readings.filter(({ frameIndex }) => pausedFrames.has(frames[frameIndex]!)),
    ),
    ...summarizeReadings(
      'balance in motion',
      'm',
      [-Infinity, MAX_OVERHANG[isBallistic ? 'ballistic' : 'moving']],
      readings,
    ),
  ];
}
