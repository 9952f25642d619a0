/**
 * Returns the pixel scales of a plot that spans the values `min` to `max`. With `hasBands`, each point is centered in a
 * band of its own, as bars need; a single point always is.
 */
export function createScales({ width, height, insetX, insetY, pointCount, min, max, hasBands = false }) {
  const isCentered = hasBands || pointCount === 1;
  const spacing = (width - 2 * insetX) / (isCentered ? pointCount : pointCount - 1);
  const getFraction = (value) => (max === min ? 0.5 : (value - min) / (max - min));
  const getY = (value) => height - insetY - getFraction(value) * (height - 2 * insetY);
  return {
    width,
    height,
    spacing,
    getX: (index) => insetX + spacing * (index + (isCentered ? 0.5 : 0)),
    getY,
    getNearestIndex: (x) =>
      Math.min(pointCount - 1, Math.max(0, Math.round((x - insetX) / spacing - (isCentered ? 0.5 : 0)))),
    baselineY: getY(Math.min(max, Math.max(min, 0))),
  };
}

/** Splits `series` at its null values into runs of consecutive `{ index, x, y }` points. */
export function splitIntoRuns(series, { getX, getY }) {
  const runs = [];
  series.forEach(({ value }, index) => {
    if (value === null) return;
    if (runs.at(-1)?.at(-1).index !== index - 1) runs.push([]);
    runs.at(-1).push({ index, x: getX(index), y: getY(value) });
  });
  return runs;
}

/** Returns the points that have a gap on both sides, which a line cannot show. */
export const getIsolatedPoints = (runs) => runs.filter((run) => run.length === 1).flat();

const joinPoints = (run) => run.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L');

export const buildLinePath = (runs) => runs.map((run) => `M${joinPoints(run)}`).join('');

export const buildAreaPath = (runs, baselineY) =>
  runs.map((run) => `M${joinPoints([{ ...run[0], y: baselineY }, ...run, { ...run.at(-1), y: baselineY }])}Z`).join('');
