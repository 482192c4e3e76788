import { z } from 'zod';

export const LANGUAGES = ['zh', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const bilingualSchema = z.object({ zh: z.string(), en: z.string() });
export type Bilingual = z.infer<typeof bilingualSchema>;

/** Something with a Chinese name and, where it differs, an English one. */
export interface Named {
  name: string;
  nameEn?: string | null;
}

export function nameIn(language: Language, thing: Named): string {
  return (language === 'en' && thing.nameEn) || thing.name;
}

export function bothNames(thing: Named): Bilingual {
  return { zh: thing.name, en: nameIn('en', thing) };
}
