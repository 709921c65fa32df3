/** A bias within this many standard errors is treated as noise. */
const SIGNIFICANCE_THRESHOLD = 1.5;
/** Standard error of a median per unit of median absolute deviation, for normal data. */
const STANDARD_ERROR_FACTOR = 1.4826 * 1.2533;

function computeMedian(values: number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1] ?? NaN;
  const upper = sorted[Math.floor(sorted.length / 2)] ?? NaN;
  return (lower + upper) / 2;
}

/**
 * Returns the median of `ratios`, or 1 when their spread explains its distance
 * from 1: correcting an unbiased appliance would only add sampling error.
 */
export function estimateDurationRatio(ratios: number[]): number {
  const median = computeMedian(ratios);
  const deviation = computeMedian(
    ratios.map(ratio => Math.abs(ratio - median)),
  );
  const standardError =
    (STANDARD_ERROR_FACTOR * deviation) / Math.sqrt(ratios.length);
  return Math.abs(median - 1) > SIGNIFICANCE_THRESHOLD * standardError
    ? median
    : 1;
}
