import { IMPORTANCE_LEVELS } from '@daymark/common/importance';
import { METRICS } from '@daymark/common/metrics';
import { REPORT_PERIODS } from '@daymark/common/periods';
import { z } from 'zod';
import { comparisonSchema, kpisSchema, nullableNumberSchema, seriesSchema } from '../core/kpiSchemas.js';

// An "amount" is in the metric's own unit: money, orders, or percentage points for marginPct.
const metricSchema = z.enum(METRICS);
const segmentSchema = z.record(z.string(), z.string()).describe('Dimension value by dimension name');

const driverSchema = z.object({
  kind: z.enum(['driver', 'breakdown', 'remainder']),
  metric: metricSchema,
  dimension: z.string().nullable().describe('"Region" or "Region and channel"; null for the remainder'),
  value: z.string().describe('"West", "West, Online" or "Everything else"'),
  segment: segmentSchema,
  excludedValues: z.array(z.string()).describe('The `value` of each earlier row whose sales this row leaves out'),
  contributionPct: z.number(),
  contributionAmount: z.number(),
  priorValue: nullableNumberSchema,
  currentValue: nullableNumberSchema,
  deltaPct: nullableNumberSchema,
  ratioSplit: z
    .object({ rateEffect: z.number(), mixEffect: z.number(), weightPct: z.number(), priorWeightPct: z.number() })
    .nullable()
    .describe('Ratio metrics only. The weight is the share of sales for marginPct, and of orders for aov'),
  series: seriesSchema,
  priorSeries: seriesSchema,
});

const explanationSchema = z.object({
  metric: metricSchema,
  verdict: z.enum([
    'drivers',
    'againstTrend',
    'broadBased',
    'normalVariation',
    'singleOrder',
    'insufficientData',
    'noDimensions',
  ]),
  changeAmount: nullableNumberSchema,
  shareBasis: z.enum(['change', 'movement']).describe('Whether contributionPct divides by the net or the gross change'),
  hasSharedOrders: z.boolean().describe('Whether the list relies on orders shared among segments'),
});

const contextSchema = z.object({
  variation: z
    .object({
      metric: metricSchema,
      isUnusual: z.boolean(),
      earlierChangeCount: z.int(),
      largerChangeCount: z.int().describe('Earlier changes at least as large as this one'),
      largestEarlierChange: z.number().describe('Absolute; in points for marginPct, in percent otherwise'),
      changes: z
        .array(z.object({ periodEnd: z.iso.date(), change: z.number() }))
        .describe('Signed, in the same unit, oldest first; the last one is this period'),
    })
    .nullable(),
  salesSplit: z.object({ orderCountEffect: z.number(), orderSizeEffect: z.number() }).nullable(),
  marginSplit: z.object({ dimension: z.string(), mixEffect: z.number(), rateEffect: z.number() }).nullable(),
  tradingDays: z
    .object({
      count: z.int(),
      priorCount: z.int(),
      salesPerDay: comparisonSchema,
      missingDates: z.array(z.iso.date()).describe('Dates without sales on a weekday that normally has them'),
      priorMissingDates: z.array(z.iso.date()),
    })
    .nullable(),
  outlier: z
    .object({
      kind: z.enum(['order', 'day']),
      metric: metricSchema,
      isInPriorPeriod: z.boolean(),
      date: z.iso.date(),
      sales: z.number(),
      profit: z.number(),
      orders: z.number(),
      segment: segmentSchema,
      comparisonWithout: comparisonSchema.describe(
        'The metric without this order, or without this day and the same weekday of the other period',
      ),
    })
    .nullable(),
  unusualPrior: z.object({ metric: metricSchema, priorValue: z.number(), typicalValue: z.number() }).nullable(),
});

/** The computed part of a report: everything except its texts, identity and read state. */
export const analysisSchema = z.object({
  period: z.enum(REPORT_PERIODS),
  periodStart: z.iso.date(),
  periodEnd: z.iso.date(),
  priorStart: z.iso.date(),
  priorEnd: z.iso.date(),
  isPriorPartial: z.boolean(),
  kpis: kpisSchema,
  importance: z.enum(IMPORTANCE_LEVELS),
  primaryMetric: metricSchema,
  explanations: z.array(explanationSchema).describe('One per list in `drivers`; the primary metric comes first'),
  drivers: z.array(driverSchema),
  context: contextSchema,
});
