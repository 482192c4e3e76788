import AsyncStorage from '@react-native-async-storage/async-storage';
import { uniq } from 'es-toolkit/array/uniq';

/** The format version of everything on the phone. A new one needs a migration from each older one. */
const FORMAT = 'v1';

export interface Shelf {
  getItem: (name: string) => Promise<string | null>;
  setItem: (name: string, text: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
  removeWhere: (unwanted: (name: string) => boolean) => Promise<void>;
}

/** The rows of device storage under one prefix. */
export function shelf(path: string): Shelf {
  const prefix = `${FORMAT}/${path}/`;
  return {
    getItem: name => AsyncStorage.getItem(prefix + name),
    setItem: (name, text) => AsyncStorage.setItem(prefix + name, text),
    removeItem: name => AsyncStorage.removeItem(prefix + name),
    async removeWhere(unwanted) {
      const keys = (await AsyncStorage.getAllKeys()).filter(
        key => key.startsWith(prefix) && unwanted(key.slice(prefix.length)),
      );
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}

/** What one account keeps on this phone. It is never evicted, and goes when the account is deleted. */
export function riderShelf(uid: string): Shelf {
  return shelf(`riders/${uid}`);
}

/** The `uid` of every `riderShelf` that has at least one row. */
export async function listStoredRiderIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  const riderKeys = keys.filter(key => key.startsWith(`${FORMAT}/riders/`));
  return uniq(riderKeys.flatMap(key => key.split('/')[2] ?? []));
}
