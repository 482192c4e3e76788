import { createHash } from 'node:crypto';
import { group, line, panel, repeat } from './shapes';

/** A solid form: its markings are cut to its outline, and its edges darken as they turn away. */
export function moulded(outline: string, fill: string, ...markings: string[]): string {
  const id = `cut${createHash('sha1').update(outline).digest('hex').slice(0, 8)}`;
  const turning = repeat(9, step => line(outline, '#000000', 4 + step * 5, 0.045));
  return `<clipPath id="${id}"><path d="${outline}"/></clipPath>${panel(outline, fill)}<g clip-path="url(#${id})">${markings.join('')}${turning}${line(outline, '#ffffff', 3, 0.16)}</g>`;
}

/** A soft patch of the studio's light. */
export function sheen(
  x: number,
  y: number,
  width: number,
  height: number,
  turn = 0,
  opacity = 0.7,
): string {
  return group(
    `translate(${x} ${y}) rotate(${turn})`,
    `<ellipse rx="${width}" ry="${height}" fill="url(#glow)" opacity="${opacity}"/>`,
  );
}

export function stitches(d: string): string {
  return `<path d="${d}" fill="none" stroke="#ffffff" stroke-opacity=".4" stroke-width="1.6" stroke-dasharray="6 5"/>`;
}

/** A seam or a fold, with light on its lower lip. */
export function groove(d: string, width = 3): string {
  return (
    line(d, '#000000', width, 0.5) +
    group(`translate(0 ${width})`, line(d, '#ffffff', width / 2, 0.16))
  );
}

export function zip(d: string): string {
  return `${line(d, '#0a0b0f', 9)}<path d="${d}" fill="none" stroke="#aab1bf" stroke-width="4" stroke-dasharray="2 2"/>`;
}

/** The outline of a rectangle with round corners. */
export function slab(x: number, y: number, width: number, height: number, radius: number): string {
  const [across, down, r] = [width - 2 * radius, height - 2 * radius, radius];
  return `M${x + r} ${y}h${across}q${r} 0 ${r} ${r}v${down}q0 ${r} ${-r} ${r}h${-across}q${-r} 0 ${-r} ${-r}v${-down}q0 ${-r} ${r} ${-r}z`;
}

export function mirrored(...half: string[]): string {
  return half.join('') + group('scale(-1 1)', ...half);
}
