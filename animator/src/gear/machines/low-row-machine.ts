import { SIDES } from '../../body/sides';
import { transformPoint, type Triple } from '../../math/vector';
import { getBone, measureClearance } from '../../rig/skeleton';
import { createCableStation } from '../cables';
import { combineAssemblies, type Gear, transformParts } from '../gear';
import { buildFrame, buildPost } from '../machine-parts';
import { buildBox, buildPad } from '../primitives';

const PULLEY: Triple = [0, 0.62, 0.98];
const BENCH_LENGTH = 0.75;

/** A low pulley with a bench, and a footplate under each foot of the start pose. */
export function createLowRowMachine(attachment: 'doubleHandle' | 'handle'): Gear {
  return (setup) => {
    const padHeight = measureClearance(setup.start, 'pelvis') - 0.03;
    const footplates = SIDES.flatMap((side) =>
      transformParts(
        [buildBox([0, -0.102, 0.065], [0.16, 0.02, 0.32], { name: 'footplate' })],
        getBone(setup.start, 'foot', side),
      ),
    );
    const { x, y, z } = transformPoint([0, -0.14, 0.03], getBone(setup.start, 'foot'));
    return combineAssemblies(createCableStation({ pulley: PULLEY, attachment })(setup), {
      fixedParts: [
        buildPad([0, padHeight, 0], [0.3, 0.06, BENCH_LENGTH], { name: 'bench' }),
        ...buildPost([0, padHeight, -0.26]),
        ...buildPost([0, padHeight, 0.26]),
        ...footplates,
        ...buildFrame([
          [x, y, z],
          [-x, y, z],
        ]),
        ...buildPost([0, y, z]),
        ...buildFrame([
          [0, 0.025, -0.26],
          [0, 0.025, PULLEY[2] + 0.16],
        ]),
      ],
    });
  };
}
