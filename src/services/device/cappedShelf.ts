import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';
import type { Shelf } from './storage';

const INDEX_ROW = 'index';
const indexSchema = z.array(z.tuple([z.string(), z.number()])).catch([]);

/** Holds at most `capacity` characters, and evicts what was used longest ago. */
export function cappedShelf(rows: Shelf, capacity: number): Shelf {
  // Row sizes, least recently used first.
  const loading = rows
    .getItem(INDEX_ROW)
    .then(text => new Map(indexSchema.parse(attempt((): unknown => JSON.parse(text ?? ''))[1])));

  const removeWhere: Shelf['removeWhere'] = async unwanted => {
    const sizes = await loading;
    [...sizes.keys()].filter(unwanted).forEach(name => sizes.delete(name));
    await rows.removeWhere(name => name !== INDEX_ROW && !sizes.has(name));
    await rows.setItem(INDEX_ROW, JSON.stringify([...sizes]));
  };

  return {
    removeWhere,
    removeItem: name => removeWhere(other => other === name),

    async getItem(name) {
      const sizes = await loading;
      const size = sizes.get(name);
      if (size === undefined) return null;
      sizes.delete(name);
      sizes.set(name, size);
      return rows.getItem(name);
    },

    async setItem(name, text) {
      if (text.length > capacity / 4) return;
      const sizes = await loading;
      sizes.delete(name);
      sizes.set(name, text.length);
      let excess = [...sizes.values()].reduce((sum, size) => sum + size, -capacity);
      const evicted = new Set<string>();
      for (const [oldest, size] of sizes) {
        if (excess <= 0) break;
        evicted.add(oldest);
        excess -= size;
      }
      await (evicted.size > 0
        ? removeWhere(other => evicted.has(other))
        : rows.setItem(INDEX_ROW, JSON.stringify([...sizes])));
      await rows.setItem(name, text);
    },
  };
}
