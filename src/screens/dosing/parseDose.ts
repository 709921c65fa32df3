export interface DoseLimits {
  minMl: number;
  maxMl: number;
}

type DoseParseResult = { mlPerLoad: number } | { error: string };

const DOSE_PATTERN = /^(\d+(?:[.,]\d{0,2})?)\s*(?:ml\.?|millilit(?:er|re)s?)?$/;
const OTHER_UNIT_PATTERN = /^[\d.,/\s]+[a-z]/;

/** Parses a dose as typed from a bottle. Errors are text for the user. */
export function parseDose(input: string, limits: DoseLimits): DoseParseResult {
  const text = input.normalize('NFKC').trim().toLowerCase();
  const range = `${limits.minMl} to ${limits.maxMl} ml`;
  const digits = DOSE_PATTERN.exec(text)?.[1];
  if (digits === undefined) {
    return OTHER_UNIT_PATTERN.test(text) && !text.includes('ml')
      ? { error: 'Enter the dose in milliliters. 1 fl oz is about 30 ml.' }
      : { error: `Enter one number from ${range}.` };
  }
  // The dosing pump works in whole milliliters.
  const mlPerLoad = Math.round(Number(digits.replace(',', '.')));
  if (mlPerLoad < limits.minMl || mlPerLoad > limits.maxMl) {
    return { error: `This washer can dose ${range} a load.` };
  }
  return { mlPerLoad };
}
