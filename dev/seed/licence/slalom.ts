import { range } from 'es-toolkit';

export const SLALOM_FILM = 'dev/seed/licence/slalom.mp4';

const CONES = range(5).map(index => 120 + 100 * index);
const lineAt = (x: number): number => 180 - 42 * Math.cos(((x - 120) * Math.PI) / 100);
const trail = (upTo: number): string =>
  range(-40, Math.ceil(upTo), 4)
    .map(x => `${x},${lineAt(x).toFixed(1)}`)
    .join(' ');

/** The slalom from above, with the bike `share` of the way through. `overlay` is more SVG. */
export function drawSlalom(share: number, overlay = ''): string {
  const x = -30 + 700 * share;
  const heading = (Math.atan(lineAt(x + 1) - lineAt(x)) * 180) / Math.PI;
  const next = CONES.find(cone => cone > x + 20);
  const cones = CONES.map(
    cone => `<g transform="translate(${cone} 180)"><rect x="-9" y="-9" width="18" height="18" rx="3" fill="#b9500c"/>
    <circle r="7" fill="#f97313"/><circle r="3" fill="#fff"/>${cone === next ? '<circle r="19" fill="none" stroke="#67E8B6" stroke-width="2"/>' : ''}</g>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540" viewBox="0 0 640 360">
    <rect width="640" height="360" fill="#14171f"/><rect y="90" width="640" height="180" fill="#272c38"/>
    <path d="M0 90H640M0 270H640" stroke="#e9c85a" stroke-width="3"/>
    <polyline points="${trail(680)}" fill="none" stroke="#ffffff44" stroke-width="2" stroke-dasharray="5 7"/>
    <polyline points="${trail(x)}" fill="none" stroke="#4DA3FF" stroke-width="4"/>${cones.join('')}
    <g transform="translate(${x} ${lineAt(x)}) rotate(${heading})"><rect x="-28" y="-3" width="56" height="6" rx="3" fill="#05060a"/>
    <rect x="-20" y="-7" width="38" height="14" rx="7" fill="#dc1f26"/><path d="M13-14V14" stroke="#c9cfd9" stroke-width="3"/>
    <ellipse cx="-4" rx="7" ry="13" fill="#1c56d6"/><circle cx="-1" r="6.5" fill="#fff"/></g>${overlay}</svg>`;
}
