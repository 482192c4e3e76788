import { disc, group, line, panel, repeat, ring, shape, tube } from './shapes';

// A bike faces right. The origin is on the ground between its wheels, and a unit is about 2.8 mm.

export const BLACK = '#171920';
export const STEEL = '#3a3f4b';
export const CHROME = '#c3c9d4';
export const GOLD = '#d1a240';
export const LAMP = '#eaf6ff';
export const TAIL_LAMP = '#ff3b3b';

export interface WheelOptions {
  radius?: number;
  tyre?: number;
  wire?: boolean;
  knobbly?: boolean;
}

export function wheel(
  x: number,
  { radius = 112, tyre = 26, wire, knobbly }: WheelOptions = {},
): string {
  const rim = radius - tyre;
  const brake = rim * (x > 0 ? 0.62 : 0.46);
  const spokes = wire
    ? repeat(36, index =>
        group(
          `rotate(${index * 10})`,
          line(`M${index % 2 ? 14 : -14} 0L0 ${-rim}`, CHROME, 1.2, 0.8),
        ),
      )
    : repeat(5, index =>
        group(
          `rotate(${index * 72 + x / 9})`,
          tube(`M0 0L0 ${-rim * 0.4}L-13 ${4 - rim}M0 ${-rim * 0.4}L13 ${4 - rim}`, '#22252d', 6),
        ),
      );
  return group(
    `translate(${x} ${-radius})`,
    knobbly ? ring(radius - 2, '#101116', 10, '13 9') : '',
    ring(radius - tyre / 2 - (knobbly ? 2 : 0), 'rubber', tyre - (knobbly ? 4 : 0)),
    ring(radius - tyre * 0.42, '#30333c', 1.2),
    spokes,
    ring(rim - 3, wire ? 'chrome' : '#1c1e25', 9),
    wire ? '' : ring(rim - 2, 'paint', 2.6),
    repeat(6, index => group(`rotate(${index * 60})`, line(`M0 0L8 ${8 - brake}`, STEEL, 5))),
    ring(brake - 6, 'chrome', 13),
    ring(brake - 6, '#30333c', 2.6, '2.5 7'),
    x > 0
      ? group('rotate(-14)', panel(`M${-brake - 7} -20q-8 20 0 40l20 -5q-4 -15 0 -30z`, 'alloy'))
      : '',
    disc(0, 0, 15, 'dark'),
  );
}

/** A fork from the front axle up to the top clamp. */
export function fork(
  [x, y]: [number, number],
  [topX, topY]: [number, number],
  colour: string,
): string {
  const at = (share: number): string => `${x + (topX - x) * share} ${y + (topY - y) * share}`;
  return (
    tube(`M${at(0)}L${at(0.5)}`, CHROME, 12) +
    tube(`M${at(0.42)}L${at(1)}`, colour, 18) +
    tube(`M${at(0)}L${at(0.14)}`, STEEL, 18) +
    disc(x, y, 6, 'chrome')
  );
}

export function swingarm(x: number, y: number): string {
  return [
    line(`M${x} ${y - 33}L-55 -158M${x} ${y + 33}L-55 -122`, '#8d7a4a', 4),
    panel(
      `M${x - 16} ${y - 9}L-150 -164L-66 -172L-62 -128L-150 -118L${x - 16} ${y + 10}z`,
      'alloy',
    ),
    shape(`M${x + 48} ${y - 14}L-148 -151L-104 -154L-150 -132z`, BLACK, 0.85),
    disc(x, y, 8, 'chrome'),
  ].join('');
}

export function shock(
  [x, y]: [number, number],
  lean: number,
  length: number,
  colour: string,
): string {
  const coils = repeat(Math.floor(length / 10) - 2, index =>
    line(`M-10 ${-14 - index * 10}l20 -4`, colour, 4.5),
  );
  return group(
    `translate(${x} ${y}) rotate(${lean})`,
    tube(`M0 0V${-length}`, STEEL, 9),
    coils,
    disc(0, 0, 7, 'chrome'),
  );
}

/** A cylinder that stands on the crankcase, leaning forward by `lean` degrees. */
export function cylinder(x: number, lean: number, finned: boolean): string {
  const fins = repeat(finned ? 9 : 3, index =>
    line(`M-39 ${-28 - index * 8}h78`, finned ? '#aeb5c2' : '#525866', 2.6),
  );
  return group(
    `translate(${x} -128) rotate(${lean})`,
    panel('M-35 0v-100h70v100z', 'dark'),
    fins,
    panel('M-38 -98v-12q0 -12 12 -12h52q12 0 12 12v12z', finned ? 'chrome' : 'alloy'),
    finned ? '' : disc(0, -74, 13, 'alloy') + disc(0, -74, 5, BLACK),
  );
}

export function crankcase(finish: string): string {
  const bolts = repeat(8, index => group(`rotate(${index * 45})`, disc(0, -34, 2.4, CHROME)));
  return [
    panel('M-72 -150q6 -28 40 -28h70q40 6 48 46l-6 42q-6 20 -30 22h-92q-30 -4 -32 -34z', 'dark'),
    group(
      'translate(-14 -126)',
      disc(0, 0, 40, '#0c0d11'),
      disc(0, 0, 38, 'alloy'),
      bolts,
      disc(0, 0, 27, '#14161b'),
      disc(0, 0, 25, finish),
    ),
    disc(50, -112, 22, '#0c0d11'),
    disc(50, -112, 19, finish),
    disc(50, -112, 6, STEEL),
  ].join('');
}

export const RADIATOR = group(
  'translate(108 -262) rotate(6)',
  panel('M0 0h22v104h-22z', BLACK),
  repeat(12, index => line(`M3 ${8 + index * 8}h16`, STEEL, 1.6)),
);

export const FOOTPEG =
  panel('M-58 -196l-34 6l-8 56l18 40l24 -6l-8 -42z', 'alloy') +
  disc(-78, -148, 7, 'chrome') +
  tube('M-92 -112h20l34 8', CHROME, 5);

/** A handlebar that rises from the top clamp to a grip, with its lever and mirror. */
export function handlebar(
  [x, y]: [number, number],
  [gripX, gripY]: [number, number],
  mirror: 'round' | 'sharp' | 'none',
): string {
  const glass =
    mirror === 'round'
      ? `<ellipse cx="12" cy="-56" rx="8" ry="15" fill="url(#chrome)"/>`
      : panel('M2 -48l-3 -20l22 3l6 12z', 'dark');
  return (
    tube(
      `M${x} ${y}L${gripX + 24} ${gripY + 2}L${gripX} ${gripY}`,
      mirror === 'round' ? CHROME : STEEL,
      8,
    ) +
    group(
      `translate(${gripX} ${gripY})`,
      mirror === 'none' ? '' : line('M20 0l3 -24l-10 -26', BLACK, 4) + glass,
      line('M20 4l8 6l-34 4', CHROME, 3),
      tube('M-22 -1L10 1', BLACK, 12),
      panel('M12 -16h18v13h-18z', 'dark'),
    )
  );
}

export function roundLamp(x: number, y: number): string {
  return group(
    `translate(${x} ${y})`,
    line('M-44 6L-10 0', STEEL, 8),
    panel('M12 -28q-42 0 -42 28t42 28z', 'chrome'),
    shape('M12 -27q13 27 0 54z', LAMP),
    disc(20, 0, 46, 'glow'),
  );
}

/** A mudguard around a wheel, between two angles measured clockwise from straight up. */
export function mudguard(
  x: number,
  radius: number,
  from: number,
  to: number,
  depth: number,
  fill = 'paint',
): string {
  const at = (r: number, degrees: number): string =>
    `${(r * Math.sin((degrees * Math.PI) / 180)).toFixed(1)} ${(-r * Math.cos((degrees * Math.PI) / 180)).toFixed(1)}`;
  const [outer, inner] = [radius + 13, radius + 13 - depth];
  return group(
    `translate(${x} ${-radius})`,
    panel(
      `M${at(outer, from)}A${outer} ${outer} 0 0 1 ${at(outer - 3, to)}L${at(inner, to - 12)}A${inner} ${inner} 0 0 0 ${at(inner, from + 3)}z`,
      fill,
    ),
    line(
      `M${at(outer - 4, from + 14)}A${outer - 4} ${outer - 4} 0 0 1 ${at(outer - 6, to - 12)}`,
      '#ffffff',
      2,
      0.4,
    ),
  );
}

export const STUBBY_EXHAUST = [
  tube('M92 -204q40 24 24 92q-10 54 -66 56h-130l-50 -22', '#8a7d6e', 13),
  panel('M-112 -62l-14 -38l-108 -52l-22 16l10 34z', 'chrome'),
  panel('M-212 -141l-22 -11l-22 16l10 34l24 7z', 'dark'),
].join('');

export const PLATE_HANGER =
  line('M-290 -308l-58 42l-16 44', BLACK, 8) + disc(-336, -278, 5, '#ffb03a');
