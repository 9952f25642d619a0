import { capitalizeText } from '@daymark/common/letterCase';
import { isRatioMetric } from '@daymark/common/metrics';
import { isRoundedToZero } from '@daymark/common/numberFormats';
import { sumBy } from '../../../core/statistics.js';
import { isSteady } from '../../analysis/comparisons.js';
import { createFormatters, formatChangeSize, getDirectionWords, METRIC_NAMES } from '../wording.js';
import { createFact, PRIORITIES } from './createFact.js';
import { buildDriverFact } from './driverFacts.js';
import { buildVerdictFact } from './verdictFact.js';

// Named drivers that exceed the change by more than this fraction of it need a fact about what offset them.
const MAX_UNEXPLAINED_EXCESS = 0.05;

const sumContributions = (rows) => sumBy(rows, (row) => row.contributionAmount);

/** Returns whether the total moved clearly enough for a driver to be with it or against it. */
function hasClearTrend({ metric, shareBasis }, { kpis }) {
  return shareBasis === 'change' ? formatChangeSize(metric, kpis[metric]) !== null : !isSteady(kpis[metric]);
}

/** Describes what moved against `namedRows`. Returns null when they explain the change without it. */
function describeBalance({ metric, shareBasis, changeAmount }, { namedRows, hasTrend, currency }) {
  const metricName = METRIC_NAMES[metric];
  const restAmount = changeAmount - sumContributions(namedRows);
  const amountText = createFormatters(metric, currency).formatAmount(restAmount);
  const isRestOpposite =
    namedRows.every((row) => row.contributionAmount * restAmount < 0) &&
    Math.abs(restAmount) > MAX_UNEXPLAINED_EXCESS * Math.abs(changeAmount) &&
    !isRoundedToZero(amountText);
  if (!isRestOpposite) {
    const text = `Opposite moves in ${metricName} across the business largely offset each other.`;
    return shareBasis === 'movement' ? { text, implications: ['segments'], isIntroduction: true } : null;
  }
  const { noun, verb, effectVerb } = getDirectionWords(restAmount);
  const effect = `${effectVerb} ${metricName} by ${amountText}`;
  const statements = [
    ...(isRatioMetric(metric)
      ? []
      : [`${capitalizeText(metricName)} in the rest of the business ${verb} by ${amountText}.`]),
    `The rest of the business ${effect}.`,
  ];
  const isCause = hasTrend && restAmount * changeAmount > 0;
  return {
    text: isCause ? `The ${noun} came from the rest of the business, which ${effect}.` : statements[0],
    implications: statements,
  };
}

/** Returns the facts that say which segments moved the metric of `explanation`, or why none is named. */
export function buildExplanationFacts(analysis, explanation, currency) {
  const { metric, shareBasis, changeAmount } = explanation;
  const isPrimary = metric === analysis.primaryMetric;
  if (changeAmount === null || (!isPrimary && isSteady(analysis.kpis[metric]))) return [];
  const rows = analysis.drivers.filter((row) => row.metric === metric && row.kind === 'driver');
  if (rows.length === 0) return isPrimary ? [buildVerdictFact(analysis, explanation)] : [];

  const hasTrend = hasClearTrend(explanation, analysis);
  const rankedRows = rows.toSorted(
    (first, second) => Math.abs(second.contributionAmount) - Math.abs(first.contributionAmount),
  );
  const namedRows = rankedRows.slice(0, isPrimary || shareBasis === 'movement' ? 2 : 1);
  // "The rest of the business made the change" would contradict the outlier, which is the more exact cause.
  const isAgainstTrend = namedRows.every((row) => row.contributionAmount * changeAmount < 0);
  if (isPrimary && isAgainstTrend && analysis.context.outlier) return [];

  const hasExcess = (rowCount) =>
    sumContributions(rankedRows.slice(0, rowCount)) / changeAmount > 1 + MAX_UNEXPLAINED_EXCESS;
  const priorities = isPrimary ? [PRIORITIES.essential, hasExcess(1) ? PRIORITIES.essential : PRIORITIES.high] : [];
  const buildFact = (row, rank) => {
    const priority = priorities[rank] ?? PRIORITIES.medium;
    return buildDriverFact({ rows, row, rank, explanation, hasTrend, currency, priority });
  };
  const balance = describeBalance(explanation, { namedRows, hasTrend, currency });
  if (!balance) return (isPrimary && !hasExcess(3) ? rankedRows.slice(0, 3) : namedRows).map(buildFact);

  // The balance is true only of exactly these drivers, so a summary has all of these facts or none.
  const driverFacts = namedRows.map(buildFact);
  const balanceFact = createFact({ id: `${metric}-balance`, metric, priority: PRIORITIES.medium, ...balance });
  const facts = balance.isIntroduction ? [balanceFact, ...driverFacts] : [...driverFacts, balanceFact];
  const dependencyIds = [metric, ...facts.map(({ id }) => id)];
  return facts.map((fact) => ({ ...fact, dependencyIds: dependencyIds.filter((id) => id !== fact.id) }));
}
