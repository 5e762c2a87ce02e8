const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** One trimmed line of at most `maxLength` UTF-16 code units, never cut inside a code point. */
export function normalizeText(text: string, maxLength: number): string {
  const line = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  return line.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
}
