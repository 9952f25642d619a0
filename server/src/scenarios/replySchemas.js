import { METRICS } from '@daymark/common/metrics';
import { PERIODS } from '@daymark/common/periods';
import { z } from 'zod';
import { comparisonSchema, kpiSchema, kpisSchema, seriesSchema } from '../core/kpiSchemas.js';
import { WIDGET_TYPES } from './definition.js';

const rangeSchema = z.object({
  period: z.enum(PERIODS),
  periodStart: z.iso.date(),
  periodEnd: z.iso.date(),
  priorStart: z.iso.date(),
  priorEnd: z.iso.date(),
  dataEndDate: z.iso.date().nullable().describe('Null until a complete day has been imported'),
  isPriorPartial: z.boolean(),
  hasData: z.boolean().describe('Whether any date of the period has rows'),
});

export const kpiReplySchema = rangeSchema.extend({
  kpis: kpisSchema,
  monthlyKpis: kpisSchema.optional().describe('Only for `12m` with `granularity=day`'),
});

const widgetSchema = z.object({
  type: z.enum(WIDGET_TYPES),
  metric: z.enum(METRICS),
  dimension: z.string().optional(),
});

const breakdownSchema = z.object({
  total: comparisonSchema,
  rows: z.array(
    comparisonSchema.extend({
      kind: z
        .enum(['value', 'unrecorded', 'other'])
        .describe('`unrecorded` is what was imported without the dimension'),
      label: z.string(),
      series: seriesSchema.optional().describe('Only for the type `line`'),
    }),
  ),
  omittedCount: z.int().describe('The number of values without a row of their own'),
  hasSharedOrders: z.boolean().describe('Whether an order counts in several rows; there is then no `other` row'),
  isDimensionPartial: z.boolean().describe('Whether either period has unrecorded rows; rows then have no prior value'),
});

export const scenarioSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  group: z.object({ id: z.uuid(), name: z.string(), sortOrder: z.int() }),
  widgets: z.array(widgetSchema),
  isFavorite: z.boolean(),
  updatedAt: z.iso.datetime(),
});

export const scenarioDetailSchema = scenarioSchema.extend({
  ...rangeSchema.shape,
  widgets: z.array(
    widgetSchema.extend({
      data: z
        .union([kpiSchema, breakdownSchema])
        .nullable()
        .describe('A breakdown when the widget has a dimension; null when that dimension or all data is missing'),
    }),
  ),
});
