/** `Kaimukī` gives `Kaimuki`. */
export function withoutAccents(text: string): string {
  return /[^ -~]/.test(text) ? text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '') : text;
}

/** Lower case, with no accents, apostrophes or ʻokina, for matching users' text. */
export function foldText(text: string): string {
  return withoutAccents(text.replace(/['`\u00b4\u02bb\u02bc\u2018\u2019]/g, '')).toLowerCase();
}

export function plainWords(text: string): string[] {
  return foldText(text)
    .split(/[\s,.]+/)
    .filter(Boolean);
}

export function oneLine(text: string): string {
  return text.replace(/[\s\0-\x1f\x7f-\x9f]+/g, ' ').trim();
}
