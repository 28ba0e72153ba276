/** USDA writes brands in capitals. */
const BRAND_WORD_PATTERN = /\b(?!USDA|BBQ|NFS|NLEA)(Mc)?[A-Z][A-Z'&-]{2,}/;

export function hasBrand(longName: string): boolean {
  return BRAND_WORD_PATTERN.test(longName);
}
