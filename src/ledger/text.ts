/** Two names are duplicates when their keys are equal. Accents are significant. */
export function toNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Folds case and accents for substring search. */
export function toSearchKey(text: string): string {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      // Lower-casing gives a Greek sigma another form at the end of a word.
      .replace(/ς/g, 'σ')
      .normalize('NFC')
  );
}

/** Counts code points, as SQLite's length() does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
