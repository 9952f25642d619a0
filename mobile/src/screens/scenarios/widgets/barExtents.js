/** Returns `{ startPct, widthPct }` for each of `values`, on an axis that includes 0. A null value has no width. */
export function getBarExtents(values) {
  const numbers = values.map((value) => value ?? 0);
  const min = Math.min(0, ...numbers);
  const span = Math.max(0, ...numbers) - min || 1;
  return numbers.map((value) => ({
    startPct: ((Math.min(value, 0) - min) / span) * 100,
    widthPct: (Math.abs(value) / span) * 100,
  }));
}
