// Relative to the largest named value: the size above which "Other" is truncated, and the size at which it is then drawn.
const MAX_OTHER_RATIO = 3;
const TRUNCATED_RATIO = 1.3;

/**
 * Returns `{ startPct, widthPct, isTruncated }` for each of `rows`, on an axis that includes 0. A null value has no
 * width. A very large "Other" is truncated, since at full length it would flatten the bars that the chart is about.
 */
export function getBarExtents(rows) {
  const namedMagnitude = Math.max(...rows.map(({ kind, value }) => (kind === 'other' ? 0 : Math.abs(value ?? 0))));
  const bars = rows.map(({ value }) => {
    const isTruncated = namedMagnitude > 0 && Math.abs(value ?? 0) > namedMagnitude * MAX_OTHER_RATIO;
    return { isTruncated, length: isTruncated ? Math.sign(value) * namedMagnitude * TRUNCATED_RATIO : (value ?? 0) };
  });
  const lengths = bars.map(({ length }) => length);
  const min = Math.min(0, ...lengths);
  const span = Math.max(0, ...lengths) - min || 1;
  return bars.map(({ length, isTruncated }) => ({
    startPct: ((Math.min(length, 0) - min) / span) * 100,
    widthPct: (Math.abs(length) / span) * 100,
    isTruncated,
  }));
}
