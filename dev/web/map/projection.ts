import { narrowing, type Frame } from '../../../domain/places/frame';
import type { Point } from '../../../domain/places/geo';

export interface Size {
  width: number;
  height: number;
}

/** Web Mercator, on a world that is one unit wide. */
export interface Spot {
  x: number;
  y: number;
}

/** The spot in the middle of the map, and the world's width in pixels. */
export interface Camera extends Spot {
  scale: number;
}

const EQUATOR_KM = 40_075;

export function toSpot({ lat, lng }: Point): Spot {
  return { x: lng / 360, y: -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

export function toPoint({ x, y }: Spot): Point {
  return { lat: (Math.atan(Math.sinh(-y * 2 * Math.PI)) * 180) / Math.PI, lng: x * 360 };
}

/** Pixels from the middle of the map. */
export function onScreen(camera: Camera, { x, y }: Spot): [x: number, y: number] {
  return [(x - camera.x) * camera.scale, (y - camera.y) * camera.scale];
}

export function spotAt({ x, y, scale }: Camera, right: number, down: number): Spot {
  return { x: x + right / scale, y: y + down / scale };
}

export function cameraFor(frame: Frame, { width, height }: Size): Camera {
  return {
    ...toSpot(frame),
    scale: 360 * Math.min(width / frame.lngSpan, (height * narrowing(frame)) / frame.latSpan),
  };
}

/** Keeps what lies at these pixels from the middle in its place. */
export function zoomed(camera: Camera, factor: number, right = 0, down = 0): Camera {
  const scale = Math.min(1e8, Math.max(800, camera.scale * factor));
  return { ...spotAt({ ...spotAt(camera, right, down), scale }, -right, -down), scale };
}

export function kmPerPixel(camera: Camera): number {
  return (EQUATOR_KM * narrowing(toPoint(camera))) / camera.scale;
}
