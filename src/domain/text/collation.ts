const swedishCollator = new Intl.Collator('sv');

/** Swedish alphabetical order, in which å, ä and ö follow z. */
export function compareSwedishNames(a: { name: string }, b: { name: string }): number {
  return swedishCollator.compare(a.name, b.name);
}
