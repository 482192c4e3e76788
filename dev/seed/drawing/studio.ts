import type { BodyStyle } from '../../../domain/catalogue/model';
import { CRUISER, NAKED, RETRO, SPORT } from './roadBikes';
import { COMMUTER, SCOOTER, UNDERBONE } from './stepThroughs';
import { ADVENTURE, OFFROAD, TOURING } from './trailBikes';

const FINISHES = {
  red: ['#ff7a6b', '#dc1f26', '#6d0a12', '#f4f5f8', '#6b5560'],
  blue: ['#6fb0ff', '#1c56d6', '#0b1f66', '#e6edf7', '#4f5f80'],
  white: ['#ffffff', '#dfe3ea', '#858d9e', '#d8262e', '#525b70'],
  green: ['#b4f062', '#49ad22', '#14500f', '#15171c', '#4e6460'],
  orange: ['#ffbd6b', '#f97313', '#8c3004', '#f4f5f8', '#6a5d5a'],
  teal: ['#8cf3f0', '#12aebd', '#064a5c', '#f4f5f8', '#486273'],
  grey: ['#a5adbd', '#4b5261', '#1a1d25', '#e9b93a', '#69718a'],
  yellow: ['#fff08f', '#f3bf17', '#8a5f04', '#1b1d24', '#62615f'],
} satisfies Record<
  string,
  [light: string, base: string, shade: string, trim: string, backdrop: string]
>;

export type Paint = keyof typeof FINISHES;
export const PAINTS = Object.keys(FINISHES) as Paint[];

// Seen from this side, a sidecar hides behind its bike.
const BIKES: Record<BodyStyle, string> = {
  naked: NAKED,
  sport: SPORT,
  adventure: ADVENTURE,
  touring: TOURING,
  cruiser: CRUISER,
  retro: RETRO,
  offroad: OFFROAD,
  scooter: SCOOTER,
  underbone: UNDERBONE,
  commuter: COMMUTER,
  sidecar: RETRO,
};

function stops(colours: string[]): string {
  return colours
    .map(
      (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join('');
}

const downward = (id: string, ...colours: string[]): string =>
  `<linearGradient id="${id}" x2=".12" y2="1">${stops(colours)}</linearGradient>`;
const outward = (id: string, ...colours: string[]): string =>
  `<radialGradient id="${id}">${stops(colours)}</radialGradient>`;
// A gradient sized to its shape would vanish on a straight line, which has no height.
const flat = (id: string, colour: string): string =>
  `<linearGradient id="${id}" gradientUnits="userSpaceOnUse">${stops([colour, colour])}</linearGradient>`;

function materials(paint: Paint): string {
  const [light, base, shade, trim, backdrop] = FINISHES[paint];
  return [
    downward('paint', light, base, base, shade),
    flat('frame', base),
    flat('trim', trim),
    downward('chrome', '#ffffff', '#b9c0cc', '#5b6270', '#c9cfd9'),
    downward('alloy', '#7b8290', '#434956', '#262a33'),
    downward('case', '#d5dae3', '#8a92a1'),
    downward('dark', '#383c47', '#1a1c23', '#0e0f14'),
    downward('bronze', '#b99a66', '#57432a'),
    downward('rubber', '#24262d', '#111217', '#0a0b0e'),
    downward('seat', '#3d404a', '#16171c'),
    downward('leather', '#a06a3e', '#4a2a16'),
    downward('glass', '#c8e0ff99', '#10141ecc'),
    outward('glow', '#dff0ff99', '#dff0ff1c', '#dff0ff00'),
    outward('shadow', '#000000e6', '#00000080', '#00000000'),
    outward('spot', backdrop, `${backdrop}b0`, `${backdrop}00`),
    `<linearGradient id="floor" x2="0" y2="1">${stops(['#12141a00', '#12141ad0', '#0d0f14', '#0a0b0f'])}</linearGradient>`,
  ].join('');
}

/** A 5:4 studio picture of something that stands on the origin, within 800 wide and 520 high. */
export function inStudio(subject: string, paint: Paint): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="2048" height="1638" viewBox="-530 -650 1060 848">
    <defs>${materials(paint)}<g id="subject">${subject}</g></defs>
    <rect x="-532" y="-652" width="1064" height="852" fill="#14161d"/>
    <ellipse cy="-240" rx="760" ry="520" fill="url(#spot)"/><ellipse cy="-10" rx="640" ry="90" fill="url(#spot)"/>
    <use href="#subject" transform="scale(1 -.8)" opacity=".3"/>
    <rect x="-532" y="-10" width="1064" height="210" fill="url(#floor)"/>
    <ellipse rx="440" ry="22" fill="url(#shadow)"/><use href="#subject"/></svg>`;
}

export function drawBike(style: BodyStyle, paint: Paint): string {
  return inStudio(BIKES[style], paint);
}
