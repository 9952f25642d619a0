export const getDefinedPoints = (series) => series.filter(({ value }) => value !== null);

/** Returns whether the prior period of `kpi` has a value on any date. Before the first loaded date it has none. */
export const hasPriorData = ({ priorValue, priorSeries }) =>
  priorValue !== null && getDefinedPoints(priorSeries).length > 0;
