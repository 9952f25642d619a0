import { getWeekday, listDates, toDayIndex } from '@daymark/common/calendar';
import { sumBy } from '@daymark/server/core/statistics';
import { randomLcg, randomLogNormal, randomPoisson } from 'd3-random';

// Events repeat, so that a database which is topped up for months keeps producing notable reports.
const EVENT_CYCLE_WEEK_COUNT = 26;
const DAYS_PER_YEAR = 365.25;
const SECOND_LINE_PROBABILITY = 0.3;

function pickWeighted(random, weightedValues) {
  let remaining = random() * sumBy(weightedValues, ([, weight]) => weight);
  return weightedValues.find(([, weight]) => (remaining -= weight) < 0)[0];
}

function getExpectedOrderCount({ ordersPerDay, annualGrowth, weekdayFactors, season }, date, anchorDate) {
  const growthFactor = (1 + annualGrowth) ** ((toDayIndex(date) - toDayIndex(anchorDate)) / DAYS_PER_YEAR);
  const seasonAngle = (2 * Math.PI * (toDayIndex(date) - season.peakDayOfYear)) / DAYS_PER_YEAR;
  return (
    ordersPerDay * growthFactor * weekdayFactors[getWeekday(date)] * (1 + season.amplitude * Math.cos(seasonAngle))
  );
}

/** Returns the CSV lines of `date`. They depend only on the arguments, so a top-up continues the same history. */
function generateDateLines(company, date, anchorDate) {
  const random = randomLcg(Math.abs(Math.sin(toDayIndex(date) * 12.9898 + company.randomSeed) * 43758.5453) % 1);
  const createNoise = (deviation) => randomLogNormal.source(random)(0, deviation);
  const [getPriceNoise, getCostNoise] = [createNoise(0.4), createNoise(0.06)];
  const weekOffset = Math.floor((toDayIndex(anchorDate) - toDayIndex(date)) / 7);
  const events = company.events.filter((event) => (weekOffset - event.weekOffset) % EVENT_CYCLE_WEEK_COUNT === 0);
  const getEventFactor = (line, factorName) =>
    events
      .filter(({ segment }) => Object.entries(segment).every(([name, value]) => line[name] === value))
      .reduce((product, event) => product * (event[factorName] ?? 1), 1);

  const dimensions = Object.entries(company.orderDimensions).map(([name, weights]) => [name, Object.entries(weights)]);
  const categoryWeights = Object.entries(company.categories).map(([name, { frequency }]) => [name, frequency]);

  function formatLine(orderId, line) {
    const { price, costRatio } = company.categories[line.Category];
    const listPrice = price * getPriceNoise();
    const sales = listPrice * getEventFactor(line, 'priceFactor');
    const cost = listPrice * costRatio * getCostNoise() * getEventFactor(line, 'costFactor');
    return [date, orderId, ...Object.values(line), sales.toFixed(2), cost.toFixed(2)].join(',');
  }

  const lines = [];
  const baseOrderCount = randomPoisson.source(random)(
    getExpectedOrderCount(company, date, anchorDate) * createNoise(0.02)(),
  )();
  for (let orderIndex = 0; orderIndex < baseOrderCount; orderIndex += 1) {
    const order = Object.fromEntries(dimensions.map(([name, weights]) => [name, pickWeighted(random, weights)]));
    const pickLine = () => ({ ...order, Category: pickWeighted(random, categoryWeights) });
    const firstLine = pickLine();
    const copyCount = Math.floor(getEventFactor(firstLine, 'volumeFactor') + random());
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex += 1) {
      const orderId = `SO-${toDayIndex(date)}-${lines.length}`;
      lines.push(formatLine(orderId, firstLine));
      if (random() < SECOND_LINE_PROBABILITY) lines.push(formatLine(orderId, pickLine()));
    }
  }
  return lines;
}

/** Returns the company's order lines from `startDate` through `endDate` as CSV, or null if there is none. `anchorDate` is a Sunday. */
export function generateSalesCsv(company, { startDate, endDate, anchorDate }) {
  const header = ['Date', 'Order ID', ...Object.keys(company.orderDimensions), 'Category', 'Sales', 'Cost'].join(',');
  const lines = listDates(startDate, endDate).flatMap((date) => generateDateLines(company, date, anchorDate));
  return lines.length > 0 ? [header, ...lines].join('\n') : null;
}
