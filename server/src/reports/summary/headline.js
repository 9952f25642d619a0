import { capitalizeText } from '@daymark/common/letterCase';
import { formatDateRange } from '@daymark/common/dateFormats';
import { PERIOD_DAY_COUNTS } from '@daymark/common/periods';
import { hasNoActivity, hasPriorData } from './facts/kpiFacts.js';
import { formatChangeSize, getDirectionWords, METRIC_NAMES, PERIOD_WORDS } from './wording.js';

export const writeTitle = ({ period, periodStart, periodEnd }) =>
  `${PERIOD_DAY_COUNTS[period]}-day report, ${formatDateRange(periodStart, periodEnd)}`;

/** Returns the move that gives the report its importance. It has no amounts, since notifications show it. */
export function writeHeadline(analysis) {
  const { importance, kpis, period, primaryMetric } = analysis;
  const { noun } = PERIOD_WORDS[period];
  if (hasNoActivity(analysis)) return `A ${noun} without sales`;
  if (importance === 'low') return `A steady ${noun}`;
  if (!hasPriorData(analysis)) return `The first ${noun} of sales data`;

  const kpi = kpis[primaryMetric];
  const { verb } = getDirectionWords(kpi.value - kpi.priorValue);
  return `${capitalizeText(METRIC_NAMES[primaryMetric])} ${verb} ${formatChangeSize(primaryMetric, kpi) ?? 'from zero'}`;
}
