/** Joins short facts with dots, leaving out the missing ones. */
export function dotted(...facts: (string | number | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
