import { formatMetric } from '@daymark/common/numberFormats';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { translate } from '../../i18n/index.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { AppText } from '../AppText.js';
import { ChartCursor } from './ChartCursor.js';
import { buildChartLines } from './chartLines.js';
import { ChartPlot } from './ChartPlot.js';
import { getDateLabels } from './dateAxis.js';
import { describeChart } from './describeChart.js';
import { createScales } from './geometry.js';
import { LineSwatch } from './LineSwatch.js';
import { getDefinedPoints } from './series.js';
import { useLayoutWidth } from './useLayoutWidth.js';
import { getAxisTicks } from './valueAxis.js';

const LABEL_HEIGHT = 18;
const PLOT_INSETS = { insetX: 8, insetY: LABEL_HEIGHT / 2 };
const MIN_TICK_DISTANCE = 36;
const DATE_LABEL_WIDTH = 56;
const DATE_LABEL_OFFSETS = { left: 0, center: DATE_LABEL_WIDTH / 2, right: DATE_LABEL_WIDTH };

/**
 * A chart of `metric` over time: either `series` against the dashed `priorSeries`, or several `lines`, each
 * `{ name, series, isMuted }`. A series is `[{ date, value }]`, and a null value is a gap. `variant` is `line` or
 * `bars`, `granularity` is `day` or `month`, and `label` names the chart in its spoken summary.
 */
export function TrendChart({
  metric,
  currency,
  series,
  priorSeries,
  lines,
  variant = 'line',
  granularity = 'day',
  height = 150,
  label = translate(`metrics.name.${metric}`),
  style,
}) {
  const { colors, fontScale } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const hasBars = variant === 'bars';
  const { chartLines, ticks, scales } = useMemo(() => {
    const builtLines = buildChartLines({ series, priorSeries, lines, granularity, colors });
    if (builtLines.length === 0) return { chartLines: builtLines };
    const values = builtLines.flatMap((line) => getDefinedPoints(line.series).map(({ value }) => value));
    const intervalCount = Math.max(2, Math.floor(height / MIN_TICK_DISTANCE));
    const axisTicks = getAxisTicks(metric, hasBars ? [0, ...values] : values, intervalCount);
    const domain = { pointCount: builtLines[0].series.length, min: axisTicks[0], max: axisTicks.at(-1) };
    return {
      chartLines: builtLines,
      ticks: axisTicks,
      scales: createScales({ width, height, hasBands: hasBars, ...PLOT_INSETS, ...domain }),
    };
  }, [series, priorSeries, lines, granularity, colors, metric, hasBars, width, height]);

  if (chartLines.length === 0) {
    return (
      <View style={[styles.empty, { minHeight: height }, style]}>
        <AppText variant="caption">{translate('charts.empty')}</AppText>
      </View>
    );
  }

  const formatValue = (value) => formatMetric(metric, value, { currency, style: 'full' });
  const dates = chartLines[0].series.map(({ date }) => date);
  return (
    <View style={style}>
      <View accessible role="img" aria-label={describeChart({ label, chartLines, formatValue })} style={styles.chart}>
        <View style={[styles.valueAxis, { height }]}>
          {ticks.map((tick) => (
            <View key={tick} style={styles.valueLabel}>
              <AppText variant="axis" isNumeric>
                {formatMetric(metric, tick, { currency, style: 'axis' })}
              </AppText>
            </View>
          ))}
        </View>
        <View style={[styles.plot, { height }]} onLayout={handleLayout}>
          {width > 0 && (
            <>
              <ChartPlot chartLines={chartLines} ticks={ticks} scales={scales} hasBars={hasBars} />
              {getDateLabels(dates, { granularity, spacing: scales.spacing, fontScale }).map(
                ({ index, text, align }) => (
                  <AppText
                    key={index}
                    variant="axis"
                    style={[
                      styles.dateLabel,
                      { left: scales.getX(index) - DATE_LABEL_OFFSETS[align], textAlign: align },
                    ]}
                  >
                    {text}
                  </AppText>
                ),
              )}
              <ChartCursor chartLines={chartLines} scales={scales} formatValue={formatValue} />
            </>
          )}
        </View>
      </View>
      <View style={styles.legend}>
        {chartLines.map((line, index) => (
          <View key={index} style={styles.legendItem}>
            <LineSwatch line={line} />
            <AppText variant="footnote" style={styles.legendText}>
              {line.name}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', justifyContent: 'center' },
  chart: { flexDirection: 'row', gap: 8, paddingBottom: LABEL_HEIGHT, userSelect: 'none' },
  valueAxis: { flexDirection: 'column-reverse', justifyContent: 'space-between', minWidth: 22 },
  valueLabel: { height: LABEL_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1 },
  dateLabel: { position: 'absolute', top: '100%', width: DATE_LABEL_WIDTH },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4, marginTop: 8 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  legendText: { flexShrink: 1 },
});
