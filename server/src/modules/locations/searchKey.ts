import anyAscii from 'any-ascii';

/** Lower-case ASCII words, so case, accents, punctuation and character width do not matter. */
export function splitSearchWords(text: string): string[] {
  return (
    anyAscii(text)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

export function createSearchKey(text: string): string {
  // GeoNames spells both "St. Louis" and "Saint Paul".
  return splitSearchWords(text)
    .join('')
    .replace(/^saint/, 'st');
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
