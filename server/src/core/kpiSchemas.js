import { METRICS } from '@daymark/common/metrics';
import { z } from 'zod';

export const nullableNumberSchema = z.number().nullable();

export const seriesSchema = z.array(z.object({ date: z.iso.date(), value: nullableNumberSchema }));

export const comparisonSchema = z.object({
  value: nullableNumberSchema,
  priorValue: nullableNumberSchema,
  deltaPct: nullableNumberSchema,
});

export const kpiSchema = comparisonSchema.extend({ series: seriesSchema, priorSeries: seriesSchema });

export const kpisSchema = z.object(Object.fromEntries(METRICS.map((metric) => [metric, kpiSchema])));
