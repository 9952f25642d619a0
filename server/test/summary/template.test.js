import { describe, expect, it } from 'vitest';
import { writeReportTexts } from '../../src/services/summaries.js';
import { ANALYSES } from './fixtures/analyses.js';
import { buildAnalysis } from './fixtures/analysisBuilders.js';

const writeTexts = (analysis, currency = 'USD') => writeReportTexts({ modelClient: null }, { analysis, currency });

describe('headline', () => {
  it.each([
    ['Sales rose 10%', [1001, 0, 10], [1101.1, 0, 11]],
    ['Sales rose 9.96%', [10_000, 0, 100], [10_996, 0, 105]],
    ['Sales fell 99.9%', [1000, 0, 10], [1, 0, 1]],
    ['Sales rose 50%', [-100, 0, 1], [-50, 0, 1]],
    ['Sales rose from zero', [0, 0, 0], [500, 300, 4]],
    ['Sales fell from zero', [0, 0, 0], [-500, -300, 4]],
    ['Margin rose 4 points', [1000, 600, 10], [1000, 560, 10]],
    ['Margin rose 5 points', [1000, 1000, 10], [1000, 950, 10]],
    ['Margin rose 15% in relative terms', [10_000, 9980, 10], [10_000, 9977, 10]],
    ['Orders rose 20%', [1000, 600, 10], [1050, 630, 12]],
    ['Average order value rose 11.1%', [1000, 600, 10], [1000, 600, 9]],
    ['A steady week', [1000, 600, 100], [1010, 606, 101]],
    ['A week without sales', [0, 0, 0], [0, 0, 0]],
  ])('is "%s" for %j to %j', async (expected, prior, current) => {
    expect((await writeTexts(buildAnalysis({ prior, current }))).headline).toBe(expected);
  });
});

describe('template summary', () => {
  it('has a title and no fallback reason when no model is configured', async () => {
    expect(await writeTexts(ANALYSES.growth)).toMatchObject({
      title: '7-day report, Mar 9 – 15',
      summarySource: 'template',
      fallbackReason: null,
    });
  });

  it('matches the reviewed text for each verdict and context fact', async () => {
    const sections = await Promise.all(
      Object.entries(ANALYSES).map(async ([name, analysis]) => {
        const { headline, summary } = await writeTexts(analysis);
        return `# ${name} (${analysis.importance}): ${headline}\n\n${summary}\n`;
      }),
    );
    await expect(sections.join('\n')).toMatchFileSnapshot('./fixtures/templateSummaries.txt');
  });

  it('uses the currency of the workspace', async () => {
    expect((await writeTexts(ANALYSES.largerOrders, 'JPY')).summary).toContain('rose 15.2% to ¥115, from ¥100');
  });

  it('shows values in full when their short forms are equal', async () => {
    const analysis = buildAnalysis({ prior: [1_160_000, 0, 100], current: [1_240_000, 0, 104] });
    expect((await writeTexts(analysis)).summary).toContain('rose 6.9% to $1,240,000, from $1,160,000');
  });
});
