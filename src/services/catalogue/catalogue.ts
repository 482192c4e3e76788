import { openCatalogue, type Catalogue } from '../../../domain/catalogue/catalogue';
import { joinParts, partSchema } from '../../../domain/catalogue/published';
import { MINUTE } from '../../../domain/core/time';
import { shelf } from '../device/storage';
import { readDoc } from '../firebase/read';

const kept = shelf('catalogue');
const CURRENT_ROW = 'current';

async function partText(id: string): Promise<string> {
  const keptText = await kept.getItem(id);
  if (keptText) return keptText;
  const { text } = await readDoc(`catalogueParts/${id}`, partSchema, MINUTE);
  await kept.setItem(id, text);
  return text;
}

async function open(partIds: readonly string[]): Promise<Catalogue> {
  const texts = await Promise.all(partIds.map(partText));
  try {
    return openCatalogue(joinParts(texts));
  } catch {
    // A kept part is damaged, so all of them are fetched again.
    await kept.removeWhere(() => true);
    return openCatalogue(joinParts(await Promise.all(partIds.map(partText))));
  }
}

/** The version that the phone last had whole, or null. */
export async function keptPartIds(): Promise<string[] | null> {
  return (await kept.getItem(CURRENT_ROW))?.match(/\w+/g) ?? null;
}

/** Opens a version of the catalogue. It fetches only the parts that the phone lacks, and then drops older ones. */
export async function loadCatalogue(partIds: readonly string[]): Promise<Catalogue> {
  const catalogue = await open(partIds);
  await kept.setItem(CURRENT_ROW, partIds.join());
  await kept.removeWhere(name => name !== CURRENT_ROW && !partIds.includes(name));
  return catalogue;
}
