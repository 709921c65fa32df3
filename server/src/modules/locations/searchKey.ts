import anyAscii from 'any-ascii';

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Lower-case ASCII, so case, accents, punctuation and character width do not matter. */
export function createSearchKey(text: string): string {
  return (
    anyAscii(text)
      .toLowerCase()
      .replace(/[^a-z0-9]/g, '')
      // GeoNames spells both "St. Louis" and "Saint Paul".
      .replace(/^saint/, 'st')
  );
}

export function hasLatinLetter(text: string): boolean {
  return /\p{Script=Latin}/u.test(text);
}

/** Other scripts are not transliterated: "로마" would make "Loma" find Rome. */
export function createAlternateNameKey(text: string): string {
  return hasLatinLetter(text)
    ? createSearchKey(text)
    : splitWords(text.normalize('NFKC').toLowerCase()).join('');
}

/** Full postcodes of which the data sets hold only the captured part. */
const POSTCODE_AREA_PATTERNS = [
  /^(\d{5})\d{4}$/, // United States, ZIP+4
  /^([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2}$/, // United Kingdom
  /^([a-z]\d[a-z])\d[a-z]\d$/, // Canada
  /^([a-z]\d[\dw])[a-z\d]{4}$/, // Ireland
  /^(\d{4})[a-z]{2}$/, // Netherlands
];

export function listPostcodeKeys(query: string): string[] {
  const searchKey = createSearchKey(query);
  const areaKeys = POSTCODE_AREA_PATTERNS.flatMap(
    pattern => pattern.exec(searchKey)?.[1] ?? [],
  );
  return [searchKey, ...areaKeys];
}
