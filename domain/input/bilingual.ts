import { z } from 'zod';
import type { Bilingual, Language } from '../core/language';
import { textField } from './fields';

/** Text that staff write in Chinese and, if they like, in English, which gets thrice the room. */
export function bilingualField(
  min: number,
  max: number,
): z.ZodObject<{ zh: z.ZodString; en: z.ZodString }> {
  return z.object({ zh: textField(min, max), en: textField(0, 3 * max) });
}

export function textIn(language: Language, text: Bilingual): string {
  return text[language] || text.zh;
}
