import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { seededRandom } from '../../seed/random';
import { onScreen, spotAt, type Camera, type Size } from './projection';

const CELL_PIXELS = 190;

/** The contours of one made-up hill, in a cell that is one unit wide. */
function hill(column: number, row: number): string[] {
  const random = seededRandom(Math.imul(column, 73_856_093) ^ Math.imul(row, 19_349_663));
  const [x, y, turn, size] = [
    0.25 + random.share() / 2,
    0.25 + random.share() / 2,
    random.share() * 6,
    0.07 + random.share() * 0.03,
  ];
  return range(1, random.between(5, 7)).map(ring =>
    range(48)
      .map(step => {
        const angle = (step / 24) * Math.PI;
        const radius =
          ring *
          size *
          (1 +
            0.22 * Math.sin(2 * angle + turn) +
            0.11 * Math.sin(3 * angle + 2 * turn + ring / 3) +
            0.04 * Math.sin(7 * angle + turn));
        return `${(x + radius * Math.cos(angle)).toFixed(3)},${(y + radius * Math.sin(angle)).toFixed(3)}`;
      })
      .join(' '),
  );
}

/** Ground that moves with the map. The preview has no tiles, so it shows no real place. */
export function Terrain({ camera, size }: { camera: Camera; size: Size }): ReactNode {
  const cells = 2 ** Math.round(Math.log2(camera.scale / CELL_PIXELS));
  const pixels = camera.scale / cells;
  const [first, last] = [
    spotAt(camera, -size.width / 2, -size.height / 2),
    spotAt(camera, size.width / 2, size.height / 2),
  ];
  const across = (axis: 'x' | 'y'): number[] =>
    range(Math.floor(first[axis] * cells - 0.5), Math.ceil(last[axis] * cells + 0.5));

  return across('x').flatMap(column =>
    across('y').map(row => (
      <g
        key={`${column} ${row}`}
        transform={`translate(${onScreen(camera, { x: column / cells, y: row / cells }).join()}) scale(${pixels})`}
        strokeWidth={1 / pixels}
      >
        <path d="M0 1V0H1M.5 0V1M0 .5H1" fill="none" stroke="#ffffff08" />
        {hill(column, row).map(points => (
          <polygon key={points} points={points} fill="#6f9fd804" stroke="#8fb8ea12" />
        ))}
      </g>
    )),
  );
}
