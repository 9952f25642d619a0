import { createFormatters, formatChangeSize, getDirectionWords, isRoundedToZero, METRIC_NAMES } from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';
import { buildDriverFact } from './driverFacts.js';

function describeMissingDriver({ metric, verdict, changeAmount }, { importance, context }) {
  const metricName = METRIC_NAMES[metric];
  if (verdict === 'insufficientData') {
    return {
      text: `There is too little data to tell whether any segment drove the change in ${metricName}.`,
      implications: ['It is unclear.'],
    };
  }
  // A single order that explains the change contradicts both of the remaining verdicts.
  if (verdict === 'noDimensions' || (context.outlier?.kind === 'order' && context.outlier.metric === metric))
    return null;
  if (verdict === 'broadBased' && importance !== 'low') {
    const { noun } = getDirectionWords(changeAmount);
    return {
      text: `The ${noun} in ${metricName} was broad-based, with no single segment standing out.`,
      implications: [`No single segment drove the ${noun}.`],
    };
  }
  return {
    text: `No segment’s ${metricName} stood out from normal variation.`,
    implications: ['Every segment was within its normal range.'],
  };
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
  return { text: `Opposite moves in ${metricName} across the business largely offset each other.` };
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
    return isPrimary ? buildFacts('verdict', PRIORITIES.essential, describeMissingDriver(explanation, analysis)) : [];
  }

  // A driver and its caveats depend on each other: neither is understandable alone.
  const caveats = [
    ...buildFacts('balance', PRIORITIES.low, describeBalance(explanation, analysis, currency)),
    ...buildFacts(
      'shared-orders',
      PRIORITIES.low,
      hasSharedOrders && { text: 'Orders that span several segments are shared among them.' },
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
