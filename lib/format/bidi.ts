const RIGHT_TO_LEFT_MARK = '\u200F';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Android and other apps take a paragraph's direction from its first letter, often a Latin brand. */
export function applyRtlBase(text: string): string {
  return RIGHT_TO_LEFT_MARK + text;
}

/** Keeps the order of a signed number or a code inside Arabic text. */
export function isolateLtr(text: string): string {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}
