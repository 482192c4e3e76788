/** A phone number without the spaces and marks that it was typed or pasted with. */
export function compactNumber(text: string): string {
  // Contact apps wrap copied numbers in invisible direction marks.
  return text.normalize('NFKC').replace(/[\s().\-\u2010-\u2015\u200b-\u200f\u202a-\u202e]/g, '');
}

/** A mainland mobile number, however it was typed or pasted, as `+8613800138000`. */
export function parseMobile(text: string): string | null {
  const national = /^(?:\+86|0086|86)?(1[3-9]\d{9})$/.exec(compactNumber(text))?.[1];
  return national ? `+86${national}` : null;
}

/** `+8613800138000` → `138 0013 8000`. */
export function showMobile(mobile: string): string {
  return mobile.replace(/^\+86(\d{3})(\d{4})(\d{4})$/, '$1 $2 $3');
}
