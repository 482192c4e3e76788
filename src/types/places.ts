import type { Frame } from '../../domain/places/frame';
import type { Point } from '../../domain/places/geo';
import type { Fix } from '../../domain/rides/fixes';

/** What the phone lets Hairpin know. Only `foreground` and `always` give a precise position. */
export type LocationAccess = 'off' | 'unasked' | 'denied' | 'approximate' | 'foreground' | 'always';

/** Stores a batch of tracked fixes, and says whether more are wanted. It runs with no screen mounted too. */
export type FixReceiver = (fixes: readonly Fix[]) => Promise<boolean>;

export interface Locator {
  access(): Promise<LocationAccess>;
  /** Shows the system's question, unless the rider has already answered it. */
  ask(scope: 'foreground' | 'always'): Promise<LocationAccess>;
  /** Reports the position while the app is in front, until the returned function is called. */
  watch(onPosition: (position: Point) => void, onError: () => void): () => void;
  /** Sends fixes to the entry point's `FixReceiver`, with the screen off too. Android shows `notice` meanwhile. */
  startTracking(notice: { title: string; body: string }): Promise<void>;
  stopTracking(): Promise<void>;
}

export interface DrawnPin extends Point {
  id: string;
  label: string;
  /** A character or two on its head. */
  mark?: string;
  color: string;
  selected: boolean;
}

/** A map that fills its parent. Every point, in and out, is WGS-84. */
export interface MapViewProps {
  label: string;
  /** The map moves whenever this changes. Null leaves it where the rider put it. */
  frame: Frame | null;
  pins: readonly DrawnPin[];
  lines: readonly (readonly Point[])[];
  me: Point | null;
  palette: { line: string; rim: string; mark: string };
  /** The rider panned or zoomed. */
  onMove: () => void;
  onSelect?: (pinId: string) => void;
  onPick?: (point: Point) => void;
}
