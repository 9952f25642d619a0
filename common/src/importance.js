import { isNewValue, METRICS } from './metrics.js';

export const IMPORTANCE_LEVELS = ['low', 'normal', 'high'];
export const HIGH_IMPORTANCE_PCT = 10;
export const NORMAL_IMPORTANCE_PCT = 3;

function getImportanceRank(comparison) {
  const magnitude = Math.abs(comparison.deltaPct ?? 0);
  if (magnitude >= HIGH_IMPORTANCE_PCT) return 2;
  return magnitude >= NORMAL_IMPORTANCE_PCT || isNewValue(comparison) ? 1 : 0;
}

/** Returns `{ importance, primaryMetric }` for `kpis`. `primaryMetric` is always a metric that has that importance. */
export function assessImportance(kpis) {
  const rank = Math.max(...METRICS.map((metric) => getImportanceRank(kpis[metric])));
  const candidates = METRICS.filter((metric) => getImportanceRank(kpis[metric]) === rank);
  const getMagnitude = (metric) => Math.abs(kpis[metric].deltaPct ?? 0);
  const primaryMetric = candidates.includes('sales')
    ? 'sales'
    : candidates.reduce((largest, metric) => (getMagnitude(metric) > getMagnitude(largest) ? metric : largest));
  return { importance: IMPORTANCE_LEVELS[rank], primaryMetric };
}
