/** Returns the nearest-rank percentile of `values`, or null if it is empty. */
export const getPercentile = (values, percent) => {
  const sorted = [...values].sort((first, second) => first - second);
  const rank = Math.max(1, Math.ceil((percent / 100) * sorted.length));
  return sorted[rank - 1] ?? null;
};
