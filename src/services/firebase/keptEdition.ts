import { MINUTE } from '../../../domain/core/time';
import { partSchema } from '../../../domain/catalogue/published';
import { shelf } from '../device/storage';
import { readDoc } from './read';

const CURRENT_ROW = 'current';

/** The phone's copy of something that the server publishes in parts. It is never evicted. */
export interface KeptEdition<Whole> {
  name: string;
  /** The version that the phone last had whole, or null. */
  keptPartIds(): Promise<string[] | null>;
  /** Opens a version. It fetches only the parts that the phone lacks, and then drops older ones. */
  load(partIds: readonly string[]): Promise<Whole>;
}

export function keptEdition<Whole>(
  name: string,
  partsCollection: string,
  join: (texts: string[]) => Whole,
): KeptEdition<Whole> {
  const kept = shelf(name);

  async function partText(id: string): Promise<string> {
    const keptText = await kept.getItem(id);
    if (keptText) return keptText;
    const { text } = await readDoc(`${partsCollection}/${id}`, partSchema, MINUTE);
    await kept.setItem(id, text);
    return text;
  }

  async function open(partIds: readonly string[]): Promise<Whole> {
    const texts = await Promise.all(partIds.map(partText));
    try {
      return join(texts);
    } catch {
      // A kept part is damaged, so all of them are fetched again.
      await kept.removeWhere(() => true);
      return join(await Promise.all(partIds.map(partText)));
    }
  }

  return {
    name,
    keptPartIds: async () => (await kept.getItem(CURRENT_ROW))?.match(/\w+/g) ?? null,
    async load(partIds) {
      const whole = await open(partIds);
      await kept.setItem(CURRENT_ROW, partIds.join());
      await kept.removeWhere(row => row !== CURRENT_ROW && !partIds.includes(row));
      return whole;
    },
  };
}
