import { translate } from '../../../i18n/index.js';
import { describeOutlier, describeTradingDays, describeUnusualPrior, describeVariation } from './contextNotes.js';
import { describeDriverList } from './driverTexts.js';
import { describeMarginSplit, describeSalesSplit } from './splitTexts.js';

// The share of a change from which one driver, or the number of trading days, is named as its main reason.
const MAIN_REASON_SHARE = 0.5;

/** Returns whether the difference in trading days alone would give at least MAIN_REASON_SHARE of the primary change. */
function isExplainedByTradingDays({ primaryMetric, kpis, context: { tradingDays } }) {
  const { deltaPct } = kpis[primaryMetric];
  if (!tradingDays?.priorCount || !deltaPct || !['sales', 'orders'].includes(primaryMetric)) return false;
  return (100 * (tradingDays.count / tradingDays.priorCount - 1)) / deltaPct >= MAIN_REASON_SHARE;
}

// The rows speak for the `drivers` verdict, and the outlier note for `singleOrder`.
function describeVerdict({ verdict }) {
  if (verdict === 'drivers' || verdict === 'singleOrder') return null;
  return { kind: verdict, ...translate(`drivers.verdicts.${verdict}`) };
}

/** Returns the takeaway for the largest driver of `list`, with `isMainReason`, or null if it has no driver. */
function describeLeadingDriver({ verdict, shareBasis }, list) {
  const drivers = list?.rows.filter(({ kind }) => kind === 'driver') ?? [];
  if (drivers.length === 0) return null;
  const { name, contributionPct } = drivers.reduce((largest, row) =>
    Math.abs(row.contributionAmount) > Math.abs(largest.contributionAmount) ? row : largest,
  );
  const getTakeaway = (key) => ({
    kind: 'driver',
    title: translate(`drivers.takeaway.${key}`, { name }),
    isMainReason: key === 'leader',
  });
  if (verdict === 'againstTrend') return getTakeaway('againstTrend');
  if (shareBasis === 'movement') return getTakeaway('offset');
  return getTakeaway(contributionPct >= 100 * MAIN_REASON_SHARE ? 'leader' : 'standout');
}

/**
 * Returns the texts of Report detail, each fact in one place:
 * - `takeaways`: the main reason for the move, and whether it is unusual, as `{ kind, title }`;
 * - `sections`: one `{ metric, title, notes, list, split, hasSharedOrders }` per explanation. The first one holds the
 *   context notes that explain the primary change;
 * - `splits` and `notes`: the remaining context.
 */
export function describeReport(report, currency) {
  const [primaryExplanation, ...secondaryExplanations] = report.explanations;
  const describeSection = (explanation, fields) => ({
    metric: explanation.metric,
    hasSharedOrders: explanation.hasSharedOrders,
    list: describeDriverList(report, explanation, currency),
    ...fields,
  });

  const tradingDays = describeTradingDays(report, currency);
  const unusualPrior = describeUnusualPrior(report, currency);
  const variation = describeVariation(report);
  const salesSplit = describeSalesSplit(report, currency);
  const causes = [isExplainedByTradingDays(report) && tradingDays, describeOutlier(report, currency)].filter(Boolean);
  const isSplitTheReason =
    primaryExplanation.verdict === 'noDimensions' && report.primaryMetric === 'sales' && salesSplit !== null;
  const verdict = isSplitTheReason ? null : describeVerdict(primaryExplanation);
  // Beside a known cause, a verdict that no segment drove the change would read as a contradiction.
  const isVerdictShown = causes.length === 0 || primaryExplanation.verdict === 'againstTrend';
  const primarySection = describeSection(primaryExplanation, {
    title: translate('drivers.title'),
    notes: [...causes, unusualPrior, isVerdictShown && verdict].filter(Boolean),
    split: isSplitTheReason ? salesSplit : null,
  });

  const leadingDriver = describeLeadingDriver(primaryExplanation, primarySection.list);
  const verdictReason =
    ['broadBased', 'normalVariation'].includes(verdict?.kind) && report.importance !== 'low' && verdict;
  const reason =
    (leadingDriver?.isMainReason && causes[0]?.kind !== 'order' ? leadingDriver : causes[0]) ??
    leadingDriver ??
    verdictReason;
  const splits = [!isSplitTheReason && salesSplit, describeMarginSplit(report)];
  return {
    takeaways: [reason, unusualPrior ?? (report.importance !== 'low' && variation)].filter(Boolean),
    sections: [
      primarySection,
      ...secondaryExplanations.map((explanation) =>
        describeSection(explanation, {
          title: translate('drivers.secondaryTitle', { metric: translate(`metrics.inSentence.${explanation.metric}`) }),
          notes: [],
        }),
      ),
    ],
    splits: (report.primaryMetric === 'marginPct' ? splits.reverse() : splits).filter(Boolean),
    notes: [variation, !causes.includes(tradingDays) && tradingDays].filter(Boolean),
  };
}
