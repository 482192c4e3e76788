import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { riderShelf, shelf, type Shelf } from '../services/device/storage';

interface Restoring<State> {
  store: StoreApi<State>;
  restored: Promise<void>;
}

/** Give every field of `schema` a `catch`: it is the starting value, and replaces a damaged one. */
function restore<State>(rows: Shelf, name: string, schema: z.ZodType<State>): Restoring<State> {
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name,
      storage: createJSONStorage(() => rows),
      merge: (kept, initial) => schema.safeParse(kept).data ?? initial,
      skipHydration: true,
    }),
  );
  return { store, restored: Promise.resolve(store.persist.rehydrate()) };
}

const deviceRestores: Promise<void>[] = [];
const riderStores: { open: (uid: string) => Restoring<unknown>; close: (uid: string) => void }[] =
  [];

/** State that belongs to the phone, whoever is signed in. */
export function deviceStore<State>(name: string, schema: z.ZodType<State>): StoreApi<State> {
  const { store, restored } = restore(shelf('device'), name, schema);
  deviceRestores.push(restored);
  return store;
}

/** State that each account has for itself. */
export function riderStore<State>(
  name: string,
  schema: z.ZodType<State>,
): (uid: string) => StoreApi<State> {
  const opened = new Map<string, Restoring<State>>();
  const open = (uid: string): Restoring<State> => {
    const entry = opened.get(uid) ?? restore(riderShelf(uid), name, schema);
    opened.set(uid, entry);
    return entry;
  };
  riderStores.push({ open, close: uid => opened.delete(uid) });
  return uid => open(uid).store;
}

/** The app waits for these before it shows a screen, so no screen meets a store that is still empty. */
export async function restoreDeviceStores(): Promise<void> {
  await Promise.all(deviceRestores);
}

export async function restoreRiderStores(uid: string): Promise<void> {
  await Promise.all(riderStores.map(({ open }) => open(uid).restored));
}

export async function eraseRiderStores(uid: string): Promise<void> {
  riderStores.forEach(({ close }) => close(uid));
  await riderShelf(uid).removeWhere(() => true);
}
