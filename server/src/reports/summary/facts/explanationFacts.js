import { createFormatters, formatChangeSize, getDirectionWords, isRoundedToZero, METRIC_NAMES } from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';
import { buildDriverFact } from './driverFacts.js';

/** Returns null for the `singleOrder` and `noDimensions` verdicts, which the outlier and split facts explain. */
function describeMissingDriver({ metric, verdict, changeAmount }) {
  const metricName = METRIC_NAMES[metric];
  const { noun } = getDirectionWords(changeAmount);
  const descriptions = {
    broadBased: {
      text: `The ${noun} in ${metricName} was broad-based, with no single segment standing out.`,
      implications: ['No segment drove it.'],
    },
    normalVariation: {
      text: `No segment stood out, and the change in ${metricName} is within normal variation.`,
      implications: ['No segment drove it.'],
    },
    insufficientData: {
      text: `There is too little data to tell whether any segment drove the change in ${metricName}.`,
    },
  };
  return descriptions[verdict] ?? null;
}

function describeBalance({ metric, verdict, shareBasis, changeAmount }, { drivers, kpis }, currency) {
  const metricName = METRIC_NAMES[metric];
  const remainder = drivers.find((row) => row.metric === metric && row.kind === 'remainder');
  const amountText = createFormatters(metric, currency).formatAmount(remainder?.contributionAmount ?? 0);
  if (verdict === 'againstTrend' && !isRoundedToZero(amountText) && formatChangeSize(metric, kpis[metric])) {
    const { noun, effectVerb } = getDirectionWords(changeAmount);
    return {
      text: `The ${noun} came from the rest of the business, which ${effectVerb} ${metricName} by ${amountText}.`,
    };
  }
  if (shareBasis !== 'movement') return null;
  return {
    text: `Opposite moves in ${metricName} across the business largely offset each other.`,
    implications: ['segments'],
  };
}

/** Returns the facts that say which segments moved the metric of `explanation`, or why none is named. */
export function buildExplanationFacts(analysis, explanation, currency) {
  const { metric, shareBasis, hasSharedOrders, changeAmount } = explanation;
  if (changeAmount === null) return [];
  const isPrimary = metric === analysis.primaryMetric;
  const rows = analysis.drivers.filter((row) => row.metric === metric && row.kind === 'driver');
  const buildFacts = (name, priority, description) =>
    description ? [createFact({ id: `${metric}-${name}`, metric, priority, ...description })] : [];
  if (rows.length === 0) {
    return isPrimary ? buildFacts('verdict', PRIORITIES.essential, describeMissingDriver(explanation)) : [];
  }

  // A driver and its caveats depend on each other: neither is understandable alone.
  const caveats = [
    ...buildFacts('balance', PRIORITIES.low, describeBalance(explanation, analysis, currency)),
    ...buildFacts(
      'shared-orders',
      PRIORITIES.low,
      hasSharedOrders && {
        text: 'Orders that span several segments are shared among them.',
        implications: ['an order'],
      },
    ),
  ];
  const isOffsetting = shareBasis === 'movement';
  const priorities = isPrimary
    ? [PRIORITIES.essential, isOffsetting ? PRIORITIES.essential : PRIORITIES.high, PRIORITIES.medium]
    : [PRIORITIES.medium];
  const dependencyIds = [metric, ...caveats.map(({ id }) => id)];
  const driverFacts = rows
    .toSorted((first, second) => Math.abs(second.contributionAmount) - Math.abs(first.contributionAmount))
    .slice(0, priorities.length)
    .map((row, rank) =>
      buildDriverFact({ rows, row, rank, explanation, currency, priority: priorities[rank], dependencyIds }),
    );
  return [...driverFacts, ...caveats.map((fact) => ({ ...fact, dependencyIds: [driverFacts[0].id] }))];
}
