import { translate } from '../../../i18n/index.js';
import { describeOutlier, describeTradingDays, describeUnusualPrior, describeVariation } from './contextNotes.js';
import { describeDriverList } from './driverTexts.js';
import { isExplainedByTradingDays, selectMainReason } from './mainReason.js';
import { describeMarginSplit, describeSalesSplit } from './splitTexts.js';

// The rows state the `drivers` verdict, and the outlier note states `singleOrder`.
function describeVerdict({ verdict }) {
  if (verdict === 'drivers' || verdict === 'singleOrder') return null;
  return { kind: verdict, ...translate(`drivers.verdicts.${verdict}`) };
}

/**
 * Returns the texts of Report detail:
 * - `takeaways`: the main reason for the move, and whether it is unusual, as `{ kind, title }`;
 * - `sections`: one `{ title, notes, list, split }` per explanation. The first one has the context notes that explain
 *   the primary change;
 * - `variation`, `splits` and `tradingDays`: the remaining context.
 */
export function describeReport(report, currency) {
  const [explanation, ...secondaryExplanations] = report.explanations;
  const list = describeDriverList(report, explanation, currency);
  const verdict = describeVerdict(explanation);
  const tradingDays = describeTradingDays(report, currency);
  const unusualPrior = describeUnusualPrior(report, currency);
  // The size of a return to normal only mirrors the prior period's move.
  const variation = unusualPrior ? null : describeVariation(report);
  const salesSplit = describeSalesSplit(report, currency);
  const causes = [isExplainedByTradingDays(report) && tradingDays, describeOutlier(report, currency)].filter(Boolean);
  const split = explanation.verdict === 'noDimensions' && report.primaryMetric === 'sales' ? salesSplit : null;

  const primarySection = {
    title: translate('drivers.title'),
    // Beside a known cause, a verdict that no segment drove the change would read as a contradiction.
    notes: [...causes, unusualPrior, causes.length === 0 && !split && verdict].filter(Boolean),
    list,
    split,
  };
  const secondarySections = secondaryExplanations.map((secondary) => ({
    title: translate('drivers.secondaryTitle', { metric: translate(`metrics.inSentence.${secondary.metric}`) }),
    notes: [],
    list: describeDriverList(report, secondary, currency),
    split: null,
  }));
  const splits = [!split && salesSplit, describeMarginSplit(report)].filter(Boolean);
  return {
    takeaways: [
      selectMainReason(report, { causes, verdict, list }),
      unusualPrior ?? (report.importance !== 'low' && variation),
    ].filter(Boolean),
    sections: [primarySection, ...secondarySections],
    variation,
    splits: report.primaryMetric === 'marginPct' ? splits.reverse() : splits,
    tradingDays: causes.includes(tradingDays) ? null : tradingDays,
  };
}
