/**
 * Replaces control and bidi characters with `\uXXXX`, so that outside text cannot drive a terminal
 * or forge a line. Compact JSON stays valid and keeps its meaning.
 */
export function escapeControlCharacters(text: string): string {
  return text.replace(
    /[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
