import { toInlineName } from '@daymark/common/letterCase';
import { describeAmount } from '../../../i18n/figureTexts.js';
import { translate } from '../../../i18n/index.js';
import { formatMove } from './moveTexts.js';

// A split is `{ title, subtitle, parts }`, where the amounts of the two `{ label, amount, detail }` parts total a change.

// In points. In a report that is not about margin, smaller effects are noise.
const MIN_MARGIN_EFFECT = 0.5;
const DIRECTIONS_BY_SIGN = { 1: 'up', 0: 'flat', '-1': 'down' };

const getDirection = ({ value, priorValue }) => DIRECTIONS_BY_SIGN[Math.sign(value - priorValue)];

function getSalesSplitKind({ orderCountEffect, orderSizeEffect }) {
  if (orderCountEffect * orderSizeEffect < 0) return orderCountEffect > 0 ? 'moreButSmaller' : 'fewerButLarger';
  return orderCountEffect + orderSizeEffect < 0 ? 'down' : 'up';
}

export function describeSalesSplit({ kpis, context: { salesSplit } }, currency) {
  if (!salesSplit) return null;
  const describePart = (metric, effect) => ({
    label: translate(`reportContext.salesSplit.${metric}.${getDirection(kpis[metric])}`),
    amount: describeAmount('sales', effect, currency),
    detail: formatMove(metric, kpis[metric], currency),
  });
  return {
    title: translate(`reportContext.salesSplit.title.${getSalesSplitKind(salesSplit)}`),
    subtitle: translate('reportContext.salesSplit.subtitle'),
    parts: [describePart('orders', salesSplit.orderCountEffect), describePart('aov', salesSplit.orderSizeEffect)],
  };
}

export function describeMarginSplit({ primaryMetric, context: { marginSplit } }) {
  if (!marginSplit) return null;
  const isMaterial = Math.max(Math.abs(marginSplit.mixEffect), Math.abs(marginSplit.rateEffect)) >= MIN_MARGIN_EFFECT;
  if (!isMaterial && primaryMetric !== 'marginPct') return null;
  const describePart = (name, effect) => ({
    label: translate(`reportContext.marginSplit.${name}`),
    amount: describeAmount('marginPct', effect),
    detail: translate(`reportContext.marginSplit.${name}Detail`, { dimension: toInlineName(marginSplit.dimension) }),
  });
  return {
    title: translate('reportContext.marginSplit.title'),
    subtitle: translate('reportContext.marginSplit.subtitle'),
    parts: [describePart('mix', marginSplit.mixEffect), describePart('rate', marginSplit.rateEffect)],
  };
}
