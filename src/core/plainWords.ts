/** Lower-case words with no accents, apostrophes or ʻokina, for matching and naming users' text. */
export function plainWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u02bb‘’']/g, '')
    .toLowerCase()
    .split(/[\s,.]+/)
    .filter(Boolean);
}
