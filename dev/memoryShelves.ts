import type { Shelf } from '../src/services/device/storage';
import type { RecorderNeeds } from '../src/stores/rides/createRecorder';

/** Device storage for Node, which counts what is written to it and can run out of room. */
export function memoryShelves(): Omit<RecorderNeeds, 'now'> & {
  kept: Map<string, string>;
  written: { bytes: number; full: boolean };
} {
  const kept = new Map<string, string>();
  const written = { bytes: 0, full: false };
  const rowsOf = (owner: string): Shelf => {
    const prefix = `${owner}/`;
    return {
      getItem: name => Promise.resolve(kept.get(prefix + name) ?? null),
      setItem(name, text) {
        if (written.full) return Promise.reject(new Error('The disk is full'));
        written.bytes += text.length;
        return Promise.resolve(void kept.set(prefix + name, text));
      },
      removeItem: name => Promise.resolve(void kept.delete(prefix + name)),
      removeWhere: unwanted =>
        Promise.resolve(
          kept.forEach(
            (_, key) =>
              key.startsWith(prefix) && unwanted(key.slice(prefix.length)) && kept.delete(key),
          ),
        ),
    };
  };
  return { kept, written, rowsOf, deviceRows: rowsOf('device') };
}
