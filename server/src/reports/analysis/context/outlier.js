import { compareMetric, computeMetric } from '@daymark/common/metrics';
import Big from 'big.js';
import { computeMedian, computeRobustDeviation, findMaxBy } from '../../../core/statistics.js';
import { getChangeAmount, isSteady } from '../comparisons.js';
import { buildTotals, hasActivity } from '../totals.js';

const MIN_EXPLAINED_FRACTION = 0.5;
// Among fewer orders, each one is a large part of its period.
const MIN_PERIOD_ORDER_COUNT = 4;
const MIN_ORDER_SIZE_MULTIPLE = 2;
// With fewer days that have rows, as in a file of weekly totals, one day is the whole period or half of it.
const MIN_PERIOD_DAY_COUNT = 3;
const MIN_PEER_DAY_COUNT = 3;
const MIN_DAY_Z = 4;

/** Returns the comparison of `metric` without `items`, which are `{ periodIndex, sales, cost, orders }`. */
function compareWithout({ periodTotals }, metric, items) {
  const pair = periodTotals.slice(0, 2);
  for (const item of items) {
    pair[item.periodIndex] = buildTotals((field) => pair[item.periodIndex][field].minus(item[field]));
  }
  return compareMetric(metric, ...pair);
}

/** Returns the fraction of the change of `metric` that disappears without `items`. */
function getExplainedFraction(dataset, metric, items) {
  const remainingChange = getChangeAmount(compareWithout(dataset, metric, items));
  return remainingChange === null ? 0 : 1 - remainingChange / getChangeAmount(dataset.kpis[metric]);
}

function findOutlierOrder(dataset, metric) {
  const getFraction = (...items) => getExplainedFraction(dataset, metric, items);
  const influentialOrders = [0, 1].flatMap((periodIndex) => {
    const periodOrders = dataset.extremeOrders.filter((order) => order.periodIndex === periodIndex);
    return findMaxBy(periodOrders, (order) => Math.abs(getFraction(order))) ?? [];
  });
  const order = findMaxBy(influentialOrders, (item) => getFraction(item));
  if (!order || Math.min(getFraction(order), getFraction(...influentialOrders)) < MIN_EXPLAINED_FRACTION) return null;

  const { sales, orders } = dataset.totalPair[order.periodIndex];
  const otherOrderSize = Math.abs(sales - order.sales) / (orders - 1);
  const isExceptional = metric === 'marginPct' || Math.abs(order.sales) >= MIN_ORDER_SIZE_MULTIPLE * otherOrderSize;
  return orders >= MIN_PERIOD_ORDER_COUNT && isExceptional ? { kind: 'order', items: [order] } : null;
}

/** Returns the offset of the day in the other period with the same weekday and the nearest position. */
function getCounterpartOffset(dayOffset, periodLength) {
  const distance = periodLength - (periodLength % 7);
  if (dayOffset < periodLength) return dayOffset + distance + (dayOffset + distance < periodLength ? 7 : 0);
  return dayOffset - distance - (dayOffset - distance >= periodLength ? 7 : 0);
}

/** Returns how far `metric` on each day is from the level of its weekday and its period, or null for an empty day. */
function listDayResiduals({ days, periodLength }, metric) {
  function subtractMedians(values, getKey) {
    const allValues = values.filter((value) => value !== null);
    return values.map((value, dayOffset) => {
      const isPeer = (other, offset) => other !== null && offset !== dayOffset && getKey(offset) === getKey(dayOffset);
      const peers = values.filter(isPeer);
      return value === null ? null : value - computeMedian(peers.length >= MIN_PEER_DAY_COUNT ? peers : allValues);
    });
  }
  const dayValues = days.map((day) => (hasActivity(day) ? computeMetric(metric, day) : null));
  const weekdayResiduals = subtractMedians(dayValues, (dayOffset) => dayOffset % 7);
  return subtractMedians(weekdayResiduals, (dayOffset) => Math.floor(dayOffset / periodLength));
}

// A day is left out together with its counterpart, so that the periods keep equal lengths and weekdays.
function findOutlierDay(dataset, metric) {
  const { days, periodLength } = dataset;
  const getItem = (dayOffset) => ({ ...days[dayOffset], periodIndex: dayOffset < periodLength ? 0 : 1, segment: {} });
  const countActiveDays = ({ periodIndex }) =>
    days.slice(periodIndex * periodLength, (periodIndex + 1) * periodLength).filter(hasActivity).length;
  const candidates = days
    .slice(0, 2 * periodLength)
    .map((_, dayOffset) => ({
      dayOffset,
      items: [dayOffset, getCounterpartOffset(dayOffset, periodLength)].map(getItem),
    }))
    .filter(({ items }) => items.every(hasActivity) && countActiveDays(items[0]) >= MIN_PERIOD_DAY_COUNT)
    .filter(({ items }) => getExplainedFraction(dataset, metric, items) >= MIN_EXPLAINED_FRACTION);
  if (candidates.length === 0) return null;

  // Some day halves any small change, so the day must also be exceptional by itself.
  const residuals = listDayResiduals(dataset, metric);
  const getSize = ({ dayOffset }) => Math.abs(residuals[dayOffset]);
  const day = findMaxBy(candidates, getSize);
  const deviation = computeRobustDeviation(residuals.filter((residual) => residual !== null));
  return getSize(day) > MIN_DAY_Z * deviation ? { kind: 'day', items: day.items } : null;
}

/** Returns the `outlier` fact: one order, or else one day, without which the change of `metric` is at most half. */
export function findOutlier(dataset, metric) {
  if (dataset.hasUnknownDays || isSteady(dataset.kpis[metric])) return null;
  const outlier = findOutlierOrder(dataset, metric) ?? findOutlierDay(dataset, metric);
  if (!outlier) return null;
  const [{ periodIndex, date, sales, cost, orders, segment }] = outlier.items;
  return {
    kind: outlier.kind,
    metric,
    isInPriorPeriod: periodIndex === 1,
    date,
    sales: Number(sales),
    profit: Big(sales).minus(cost).toNumber(),
    orders,
    segment,
    comparisonWithout: compareWithout(dataset, metric, outlier.items),
  };
}
