import { seededRandom, type Random } from '../random';
import { disc, line, repeat, shape } from './shapes';

type Light = [sky: string, horizon: string, sun: string, ...ridges: string[]];

const DAWN: Light = ['#2b3f73', '#f7b489', '#fff1d0', '#a98aa0', '#6d6790', '#3d4769', '#1d2a3f'];
const LIGHTS: Light[] = [
  DAWN,
  ['#3b86d1', '#d5ecf7', '#ffffff', '#9cbfd6', '#6c9f9f', '#41795f', '#245039'],
  ['#31204f', '#ee7b55', '#ffd28a', '#a8566a', '#733f61', '#452d4d', '#211b30'],
  ['#6a9cc4', '#f6e3bd', '#fffaf0', '#c9b79c', '#c08e57', '#96592f', '#4f3a22'],
];

const ROAD =
  'M180 900 C420 760 1040 800 1010 700 C985 625 330 700 340 622 C348 570 640 600 760 548';

function ridge(random: Random, level: number, rough: number, fill: string): string {
  const phase = random.share() * 6;
  const crest = repeat(
    31,
    step =>
      `L${step * 40} ${Math.round(level + Math.sin(step / 3 + phase) * rough + random.share() * rough * 0.6)}`,
  );
  return shape(`M0 800${crest}L1200 800Z`, fill);
}

function pine(x: number, y: number, size: number): string {
  return repeat(3, tier =>
    shape(
      `M${x} ${y - size + (tier * size) / 4}l${size / 4 + tier * 4} ${size / 2}h${-size / 2 - tier * 8}Z`,
      '#0d1618',
    ),
  );
}

/** A mountain road with two hairpins, in the nth light, as SVG text. */
export function drawLandscape(nth: number): string {
  const [sky, horizon, sun, ...ridges] = LIGHTS[nth] ?? DAWN;
  const random = seededRandom(nth * 7919 + 11);
  const scene = [
    shape('M0 0H1200V800H0Z', 'sky'),
    disc(300 + nth * 190, 210, 190, 'glow'),
    disc(300 + nth * 190, 210, 48, sun),
    ...ridges.map((fill, depth) => ridge(random, 270 + depth * 85, 62 - depth * 19, fill)),
    line(ROAD, '#c9ccd2', 44, 0.6),
    line(ROAD, '#2b2e36', 38),
    line(ROAD, '#f2c94c', 3, 0.9),
    repeat(7, index => pine(20 + index * 34, random.between(660, 780), random.between(80, 150))),
    repeat(4, index => pine(1090 + index * 32, random.between(620, 800), random.between(80, 140))),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800"><defs>
    <linearGradient id="sky" x2="0" y2=".5"><stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${sun}" stop-opacity=".7"/><stop offset="1" stop-color="${sun}" stop-opacity="0"/></radialGradient>
    </defs><g transform="${nth % 2 ? 'translate(1200) scale(-1 1)' : ''}">${scene.join('')}</g></svg>`;
}
