import { isRatioMetric } from '@daymark/common/metrics';

const STEP_MULTIPLIERS = [1, 2, 5];
// A ratio's axis need not start at 0. This limit on its zoom keeps a negligible move from filling the chart.
const MIN_RELATIVE_STEP = 0.02;

/** Returns the smallest step whose multiples up to `magnitude` have exact labels with one decimal ("$1.2K"). */
const getLabelResolution = (magnitude) => (magnitude < 1000 ? 1 : 1000 ** Math.floor(Math.log10(magnitude) / 3) / 10);

/** Returns ascending round numbers that cover `values`, in at most `maxIntervalCount` (2 or more) equal intervals. */
export function getAxisTicks(metric, values, maxIntervalCount) {
  const coveredValues = isRatioMetric(metric) ? values : [0, ...values];
  const [min, max] = [Math.min(...coveredValues), Math.max(...coveredValues)];
  if (min === 0 && max === 0) return [0, 1];

  const magnitude = Math.max(-min, max);
  const minStep = Math.max(getLabelResolution(magnitude), magnitude * MIN_RELATIVE_STEP);
  for (let power = 1; ; power *= 10) {
    for (const step of STEP_MULTIPLIERS.map((multiplier) => multiplier * power)) {
      const padding = min === max && min % step === 0 ? 1 : 0;
      const [first, last] = [Math.floor(min / step) - padding, Math.ceil(max / step) + padding];
      if (step >= minStep && last - first <= maxIntervalCount) {
        return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
      }
    }
  }
}
