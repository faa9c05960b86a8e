import { Line3, Quaternion, Vector3 } from 'three';
import type { Body } from '../body/bodies';
import { createBindPose, getBoneIndex, mirrorToSide } from '../body/bones';
import { createDigits, type HandShape } from '../body/hand-shapes';
import type { Side } from '../body/sides';
import { smoothstep } from '../math/scalar';
import { getDirection, offsetPoint, rotateVector, transformPoint, type Transform } from '../math/vector';
import { BONES_PER_VERTEX, type FigureMesh } from '../sculpt/figure-mesh';

/** The vertices of one hand in one shape, in the bind pose. */
export type HandMorph = { vertex: number; position: Vector3; normal: Vector3 }[];

interface Phalanx {
  bindSegment: Line3;
  posedStart: Vector3;
  rotation: Quaternion;
}

function locateJoints(shape: HandShape | 'bind', hand: Transform, side: Side): Vector3[][] {
  return createDigits(shape).map((joints) =>
    joints.map(([along, outward, front]) => transformPoint(mirrorToSide([outward, -along, front], side), hand)),
  );
}

function createPhalanges(bindJoints: Vector3[], posedJoints: Vector3[]): Phalanx[] {
  let rotation = new Quaternion();
  return [0, 1, 2].map((index) => {
    const bindSegment = new Line3(bindJoints[index], bindJoints[index + 1]);
    // Accumulated joint by joint, because a fingertip turns through more than 180 degrees.
    const carriedDirection = getDirection(bindSegment.start, bindSegment.end).applyQuaternion(rotation);
    rotation = new Quaternion()
      .setFromUnitVectors(carriedDirection, getDirection(posedJoints[index]!, posedJoints[index + 1]!))
      .multiply(rotation);
    return { bindSegment, posedStart: posedJoints[index]!, rotation };
  });
}

function measureDigitDistance(digit: Phalanx[], point: Vector3): number {
  return Math.min(
    ...digit.map(({ bindSegment }) => bindSegment.closestPointToPoint(point, true, new Vector3()).distanceTo(point)),
  );
}

/** Bends the sculpted open hand into `shape`, each vertex following its nearest digit. */
export function createHandMorph(mesh: FigureMesh, body: Body, side: Side, shape: HandShape): HandMorph {
  const handIndex = getBoneIndex('hand', side);
  const hand = createBindPose(body)[handIndex]!;
  const posedDigits = locateJoints(shape, hand, side);
  const digits = locateJoints('bind', hand, side).map((joints, index) => createPhalanges(joints, posedDigits[index]!));
  const vertices = [...mesh.fibers.keys()].filter(
    (vertex) => mesh.boneIndices[vertex * BONES_PER_VERTEX] === handIndex,
  );
  return vertices.map((vertex) => {
    const bindPosition = new Vector3().fromArray(mesh.positions, vertex * 3);
    const bindNormal = new Vector3().fromArray(mesh.normals, vertex * 3);
    const distances = digits.map((digit) => measureDigitDistance(digit, bindPosition));
    const nearestDistance = Math.min(...distances);
    const position = bindPosition.clone();
    const normal = bindNormal.clone();
    for (const { bindSegment, posedStart, rotation } of digits[distances.indexOf(nearestDistance)]!) {
      const offset = offsetPoint(bindPosition, bindSegment.start, -1);
      const weight =
        smoothstep(-0.008, 0.008, offset.dot(getDirection(bindSegment.start, bindSegment.end))) *
        smoothstep(0.032, 0.018, nearestDistance);
      position.lerp(offset.applyQuaternion(rotation).add(posedStart), weight);
      normal.lerp(rotateVector(bindNormal, rotation), weight);
    }
    return { vertex, position, normal: normal.normalize() };
  });
}
