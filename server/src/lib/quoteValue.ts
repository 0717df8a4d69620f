const MAX_QUOTED_LENGTH = 80;

/** Renders outside input for an error message: shortened, with NUL and lone surrogates escaped. */
export function quoteValue(value: unknown): string {
  if (typeof value === 'string') {
    const isLong = value.length > MAX_QUOTED_LENGTH;
    return JSON.stringify(isLong ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value);
  }
  if (typeof value === 'number' || typeof value === 'boolean' || value === null) {
    return String(value);
  }
  if (value === undefined) return 'nothing';
  // Serializing a deeply nested value would overflow the stack.
  return Array.isArray(value) ? `an array of length ${value.length}` : 'an object';
}
