import { z } from 'zod';
import { analysisSchema } from './analysisSchema.js';

const storedReportSchema = analysisSchema.extend({
  id: z.uuid(),
  workspaceId: z.uuid(),
  title: z.string(),
  headline: z.string(),
  summary: z.string().describe('Paragraphs separated by a blank line'),
  summarySource: z.enum(['model', 'template']),
  isUnusual: z.boolean(),
  status: z.literal('ready'),
  createdAt: z.iso.datetime(),
  revisedAt: z.iso.datetime().nullable(),
});

export const storedPreviewSchema = storedReportSchema.pick({
  id: true,
  workspaceId: true,
  title: true,
  headline: true,
  period: true,
  periodStart: true,
  periodEnd: true,
  importance: true,
  primaryMetric: true,
  isUnusual: true,
  status: true,
  createdAt: true,
  revisedAt: true,
});

export const reportSchema = storedReportSchema.extend({ isRead: z.boolean() });

export const reportPageSchema = z.object({
  items: z.array(storedPreviewSchema.extend({ isRead: z.boolean() })),
  unreadCount: z.int(),
  nextCursor: z.string().nullable(),
});
