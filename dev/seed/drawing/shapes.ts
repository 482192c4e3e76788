/** SVG primitives. A fill that begins with a letter names one of the studio's gradients. */
const ink = (fill: string): string =>
  fill.startsWith('#') || fill === 'none' ? fill : `url(#${fill})`;

export function shape(d: string, fill: string, opacity = 1): string {
  return `<path d="${d}" fill="${ink(fill)}" opacity="${opacity}"/>`;
}

/** A body panel: a shape with softened corners and a dark seam around it. */
export function panel(d: string, fill: string): string {
  return `<path d="${d}" fill="${ink(fill)}" stroke="#05060a" stroke-opacity=".55" stroke-width="1.5" stroke-linejoin="round"/>`;
}

export function line(d: string, colour: string, width: number, opacity = 1): string {
  return `<path d="${d}" fill="none" stroke="${ink(colour)}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
}

/** A round tube, lit from above. */
export function tube(d: string, colour: string, width: number): string {
  return (
    line(d, '#07080b', width + 2) +
    line(d, colour, width) +
    group(`translate(${-width / 9} ${-width / 5})`, line(d, '#ffffff', width / 4, 0.3))
  );
}

export function disc(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${ink(fill)}"/>`;
}

export function ring(radius: number, colour: string, width: number, dashes = 'none'): string {
  return `<circle r="${radius}" fill="none" stroke="${ink(colour)}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
}

export function group(transform: string, ...parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** A streak of reflected light. */
export function gloss(d: string): string {
  return shape(d, '#ffffff', 0.32);
}
