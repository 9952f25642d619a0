import { isSteady } from '../../analysis/context/history.js';
import { createFormatters, formatChangeSize, getDirectionWords, isRoundedToZero, METRIC_NAMES } from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';
import { buildDriverFact } from './driverFacts.js';
import { hasVariationFact } from './historyFact.js';

/** Returns null when another fact is the explanation: the outlier, or the split of a workspace without dimensions. */
function describeMissingDriver({ metric, verdict, changeAmount }, analysis) {
  const metricName = METRIC_NAMES[metric];
  const { noun } = getDirectionWords(changeAmount);
  if (verdict === 'broadBased')
    return { text: `The ${noun} in ${metricName} was broad-based, with no single segment standing out.` };
  if (analysis.context.outlier || verdict === 'noDimensions') return null;
  if (verdict === 'insufficientData') {
    return { text: `There is too little data to tell whether any segment drove the change in ${metricName}.` };
  }
  // The variation fact states this verdict with its evidence.
  return hasVariationFact(analysis)
    ? { text: `No single segment drove the ${noun} in ${metricName}.` }
    : { text: `No segment stood out, and the change in ${metricName} is within normal variation.` };
}

/** Returns whether the total moved clearly enough for a driver to be with it or against it. */
function hasClearTrend({ metric, shareBasis }, { kpis }) {
  return shareBasis === 'change' ? formatChangeSize(metric, kpis[metric]) !== null : !isSteady(kpis[metric]);
}

function describeBalance({ metric, verdict, shareBasis, changeAmount }, { drivers, hasTrend, currency }) {
  const metricName = METRIC_NAMES[metric];
  const remainder = drivers.find((row) => row.metric === metric && row.kind === 'remainder');
  const amountText = createFormatters(metric, currency).formatAmount(remainder?.contributionAmount ?? 0);
  if (verdict === 'againstTrend' && !isRoundedToZero(amountText) && hasTrend) {
    const { noun, effectVerb } = getDirectionWords(changeAmount);
    return {
      text: `The ${noun} came from the rest of the business, which ${effectVerb} ${metricName} by ${amountText}.`,
    };
  }
  if (shareBasis !== 'movement') return null;
  return {
    text: `Opposite moves in ${metricName} across the business largely offset each other.`,
    implications: ['segments'],
    isIntroduction: true,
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
    return isPrimary ? buildFacts('verdict', PRIORITIES.essential, describeMissingDriver(explanation, analysis)) : [];
  }

  const hasTrend = hasClearTrend(explanation, analysis);
  // A driver and its caveats depend on each other: neither is understandable alone.
  const caveats = [
    ...buildFacts(
      'balance',
      PRIORITIES.low,
      describeBalance(explanation, { drivers: analysis.drivers, hasTrend, currency }),
    ),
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
      buildDriverFact({ rows, row, rank, explanation, hasTrend, currency, priority: priorities[rank], dependencyIds }),
    );
  const caveatFacts = caveats.map((fact) => ({ ...fact, dependencyIds: [driverFacts[0].id] }));
  return [...driverFacts, ...caveatFacts].toSorted(
    (first, second) => Boolean(second.isIntroduction) - Boolean(first.isIntroduction),
  );
}
