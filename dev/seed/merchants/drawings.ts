import { range } from 'es-toolkit';
import type { BodyStyle } from '../../../domain/catalogue/model';
import type { MerchantKind } from '../../../domain/merchants/merchant';
import { drawBike, type Paint } from '../drawing/studio';

const FRONTS: Record<MerchantKind, [sign: string, ...bikes: BodyStyle[]]> = {
  dealer: ['MOTO', 'sport', 'naked', 'cruiser'],
  repair: ['SERVICE', 'naked', 'retro', 'offroad'],
  rental: ['RENT', 'adventure', 'touring', 'scooter'],
  school: ['SCHOOL', 'commuter', 'underbone', 'commuter'],
};
const LIVERIES: [Paint, string][] = [
  ['blue', '#2f74e0'],
  ['orange', '#e8741c'],
  ['teal', '#149aa8'],
];

/** A shop front at dusk, with a bike in its window. */
export function drawShopFront(kind: MerchantKind, nth: number): string {
  const [sign, ...bikes] = FRONTS[kind];
  const [paint, colour] = LIVERIES[nth % 3] ?? ['red', '#dc1f26'];
  const bike = drawBike(bikes[nth % 3] ?? 'naked', paint).replace(
    /width="\d+" height="\d+"/,
    'x="290" y="354" width="620" height="496"',
  );
  const awning = range(12).map(
    index =>
      `<path d="M${120 + index * 80} 270h80v60a40 34 0 0 1-80 0z" fill="${index % 2 ? '#dfe3ea' : colour}"/>`,
  );
  const panes = [150, 925].map(
    x =>
      `<rect x="${x}" y="354" width="125" height="496" fill="url(#lit)"/><rect x="${x}" y="600" width="125" height="8" fill="#0c0d12"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="960">
    <linearGradient id="dusk" x2="0" y2="1"><stop stop-color="#1b2238"/><stop offset="1" stop-color="#3a3446"/></linearGradient>
    <linearGradient id="lit" x2="0" y2="1"><stop stop-color="#c9a36b"/><stop offset="1" stop-color="#2c2622"/></linearGradient>
    <rect width="1200" height="960" fill="url(#dusk)"/><rect x="120" y="90" width="960" height="780" fill="#0c0d12"/>
    <rect x="120" y="90" width="960" height="180" fill="#20242f"/><rect x="100" y="74" width="1000" height="20" fill="${colour}"/>
    <text x="600" y="220" text-anchor="middle" font-family="sans-serif" font-weight="bold" font-size="110" letter-spacing="14" fill="#f4f5f8">${sign}</text>
    ${bike}${panes.join('')}${awning.join('')}<rect y="862" width="1200" height="98" fill="#14161d"/></svg>`;
}

export const SAMPLE_CREDENTIAL = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">
  <rect width="800" height="800" fill="#efe8d6"/><rect x="36" y="36" width="728" height="728" fill="none" stroke="#b08d4a" stroke-width="10"/>
  <text x="400" y="200" text-anchor="middle" font-family="sans-serif" font-weight="bold" font-size="96" fill="#8a6a2c">SAMPLE</text>
  <path d="M130 310h540M130 390h460M130 470h500M130 550h280" stroke="#b9b19c" stroke-width="22"/>
  <circle cx="590" cy="630" r="80" fill="none" stroke="#c9463d" stroke-width="12"/></svg>`;
