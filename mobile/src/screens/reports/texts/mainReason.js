import { translate } from '../../../i18n/index.js';

// The share of a change from which one factor is named as its main reason.
const MAIN_REASON_SHARE = 0.5;
// The two effects of a split total the change, so one of them always has half of it.
const MAIN_EFFECT_SHARE = 2 / 3;
const REASON_PRECEDENCE = [
  'order',
  'mainDriver',
  'tradingDays',
  'day',
  'offset',
  'minorDriver',
  'broadBased',
  'split',
  'againstTrend',
  'normalVariation',
];

/** Returns whether the difference in trading days alone would give at least MAIN_REASON_SHARE of the primary change. */
export function isExplainedByTradingDays({ primaryMetric, kpis, context: { tradingDays } }) {
  const { deltaPct } = kpis[primaryMetric];
  if (!tradingDays?.priorCount || !deltaPct || !['sales', 'orders'].includes(primaryMetric)) return false;
  return (100 * (tradingDays.count / tradingDays.priorCount - 1)) / deltaPct >= MAIN_REASON_SHARE;
}

function describeLargestDriver({ verdict, shareBasis }, list) {
  const drivers = list?.rows.filter(({ kind }) => kind === 'driver') ?? [];
  if (drivers.length === 0) return null;
  const getReason = (kind, name, key = kind) => ({ kind, title: translate(`drivers.reason.${key}`, { name }) });
  if (verdict === 'againstTrend') return getReason('againstTrend', drivers[0].name);
  if (shareBasis === 'movement') return getReason('offset');
  const largest = drivers.reduce((best, row) => (row.contributionPct > best.contributionPct ? row : best));
  const kind = largest.contributionPct >= 100 * MAIN_REASON_SHARE ? 'mainDriver' : 'minorDriver';
  const hasVanished = !largest.ratioSplit && largest.deltaPct === -100;
  return getReason(kind, largest.name, hasVanished ? 'vanished' : kind);
}

function describeMainEffect({ primaryMetric, explanations: [{ changeAmount }], context: { salesSplit } }) {
  if (primaryMetric !== 'sales' || !salesSplit || !changeAmount) return null;
  const effects = { orders: salesSplit.orderCountEffect, aov: salesSplit.orderSizeEffect };
  const metric = Object.keys(effects).find((key) => effects[key] / changeAmount >= MAIN_EFFECT_SHARE);
  if (!metric) return null;
  return { kind: 'split', title: translate(`drivers.reason.${metric}.${changeAmount > 0 ? 'up' : 'down'}`) };
}

/**
 * Returns the most specific answer to "why?" as `{ kind, title }`, or undefined. `causes` are the context notes that
 * explain the primary change, `verdict` is the note for its verdict, and `list` is its driver list.
 */
export function selectMainReason(report, { causes, verdict, list }) {
  const driver = describeLargestDriver(report.explanations[0], list);
  if (report.importance === 'low') return driver?.kind === 'offset' ? driver : undefined;
  const candidates = [...causes, driver, verdict, describeMainEffect(report)];
  return REASON_PRECEDENCE.map((kind) => candidates.find((candidate) => candidate?.kind === kind)).find(Boolean);
}
