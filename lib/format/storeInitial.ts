/** In "متجر المدار" or "بيت السفرة" the distinctive word is the one with the definite article. */
export function getStoreInitial(storeName: string): string {
  const [initial = ''] = storeName.trim().replace(/^(\S+\s+)??ال(?=\S)/, '');
  return initial.toUpperCase();
}
