import { capitalizeText, toInlineName } from '@daymark/common/letterCase';
import { formatMetric, formatMetricChange, formatSharePct } from '@daymark/common/numberFormats';
import { describeAmount } from '../../../i18n/figureTexts.js';
import { translate } from '../../../i18n/index.js';
import { formatMove, formatMoveWithChange, joinSentences } from './moveTexts.js';
import { roundShares } from './roundShares.js';

const MIN_MIX_TO_RATE_RATIO = 1 / 3;

/** Returns the `earlierRows` that a row leaves out, as "outside West, Online", or null. */
function describeExclusion({ segment, excludedValues }, earlierRows) {
  if (excludedValues.length === 0) return null;
  // A value that both segments have is named once: "West outside Online".
  const excludedNames = earlierRows
    .filter((row) => excludedValues.includes(row.value))
    .map((row) =>
      Object.keys(row.segment)
        .filter((name) => !Object.hasOwn(segment, name))
        .map((name) => row.segment[name])
        .join(', '),
    );
  return translate('drivers.row.outside', {
    excluded: excludedNames.join(translate('drivers.row.excludedSeparator')),
  });
}

function describeOwnRatio({ metric, priorValue, currentValue: value }, currency) {
  const name = translate(`metrics.shortName.${metric}`);
  if (priorValue !== null && value !== null) {
    return translate('drivers.row.ownRatio', {
      metric: name,
      move: formatMove(metric, { priorValue, value }, currency),
    });
  }
  const values = { metric: name, value: formatMetric(metric, value ?? priorValue, { currency }) };
  return translate(value === null ? 'drivers.row.vanished' : 'drivers.row.appeared', values);
}

/** Returns the segment's own move and, for a ratio, the move of its weight where that made a part of its contribution. */
function listDetails(row, currency) {
  const { metric, priorValue, currentValue: value, deltaPct, ratioSplit } = row;
  if (!ratioSplit) return [formatMoveWithChange(metric, { priorValue, value, deltaPct }, currency)];
  const { rateEffect, mixEffect, priorWeightPct, weightPct } = ratioSplit;
  const ownRatio = describeOwnRatio(row, currency);
  const isMixVisible = describeAmount(metric, mixEffect, currency).direction !== 'flat';
  if (!isMixVisible || Math.abs(mixEffect) < MIN_MIX_TO_RATE_RATIO * Math.abs(rateEffect)) return [ownRatio];
  // A weight is a percentage, so it is formatted as a margin is.
  const move = formatMove('marginPct', { priorValue: priorWeightPct, value: weightPct });
  return [ownRatio, translate(`drivers.row.weight.${metric}`, { move })];
}

/** Returns each row's bar as `{ zero, length }`, in signed fractions of a track that spans all amounts and their total. */
function layOutBars(rows, changeAmount) {
  const amounts = rows.map(({ contributionAmount }) => contributionAmount);
  const min = Math.min(0, changeAmount, ...amounts);
  const span = Math.max(0, changeAmount, ...amounts) - min || 1;
  return amounts.map((amount) => ({ zero: -min / span, length: amount / span }));
}

// Without this suffix, the negative share of a segment that rose against a fall would read as a fall of its own.
function getShareSuffix({ shareBasis, changeAmount }) {
  if (shareBasis === 'movement') return translate('drivers.row.shareOf.movement');
  return translate(`drivers.row.shareOf.${changeAmount > 0 ? 'up' : 'down'}`);
}

function getListHeading({ verdict }, [firstRow]) {
  if (verdict === 'againstTrend') return translate('drivers.againstTrend');
  if (firstRow.kind !== 'breakdown') return null;
  return translate('drivers.breakdown', { dimension: toInlineName(firstRow.dimension) });
}

// The direction is a word, because a line can break between a sign and a currency symbol.
function getListCaption({ metric, changeAmount, shareBasis }, [firstRow], currency) {
  const { direction } = describeAmount(metric, changeAmount, currency);
  return joinSentences(
    translate(`drivers.caption.${direction}`, {
      metric: translate(`metrics.name.${metric}`),
      amount: formatMetricChange(metric, Math.abs(changeAmount), { currency, isSigned: false }),
    }),
    firstRow.kind === 'breakdown' && translate('drivers.caption.breakdown'),
    shareBasis === 'movement' && translate('drivers.caption.movement'),
  );
}

/** Returns `{ heading, caption, footnote, rows }` for the list of `explanation` in `report`, or null if it has no rows. */
export function describeDriverList(report, explanation, currency) {
  const rows = report.drivers.filter(({ metric }) => metric === explanation.metric);
  if (rows.length === 0) return null;
  const metricName = translate(`metrics.shortName.${explanation.metric}`);
  const [shares, bars] = [roundShares(rows, explanation.shareBasis), layOutBars(rows, explanation.changeAmount)];
  const exclusions = rows.map((row, index) => describeExclusion(row, rows.slice(0, index)));
  return {
    heading: getListHeading(explanation, rows),
    caption: getListCaption(explanation, rows, currency),
    footnote: explanation.hasSharedOrders ? translate('drivers.sharedOrders') : null,
    rows: rows.map((row, index) => ({
      ...row,
      name: [row.value, exclusions[index]].filter(Boolean).join(' '),
      exclusion: exclusions[index],
      subject: row.dimension
        ? translate('drivers.row.subject', { metric: metricName, dimension: capitalizeText(row.dimension) })
        : metricName,
      share: formatSharePct(shares[index]),
      shareSuffix: getShareSuffix(explanation),
      amount: describeAmount(row.metric, row.contributionAmount, currency),
      details: listDetails(row, currency),
      bar: bars[index],
    })),
  };
}
