/** Skips the word for "store" and the definite article, which many names share. */
export function getStoreInitial(storeName: string): string {
  const [initial = ''] = storeName.trim().replace(/^(متجر\s+)?(ال)?/, '');
  return initial.toUpperCase();
}
