import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.js';
import { AreaFill } from './AreaFill.js';
import { getIsolatedPoints, splitIntoRuns } from './geometry.js';

export const PRIOR_DASH_PATTERN = [4, 4];
const LINE_WIDTHS = { current: 2.5, named: 2, prior: 1.5 };
// Below this point spacing, in pixels, lines are drawn thinner so that neighbouring days stay distinct.
const DENSE_SPACING = 4;
const MAX_BAR_WIDTH = 36;
// gifted-charts mounts three label views for each point of the first data set, so one invisible point goes first.
const LEADING_DATA_SET = { data: [{ value: 0 }], color: 'transparent' };

/**
 * Returns the gifted-charts data set of a line, in pixels. Gaps are transparent segments: every data set is an SVG
 * layer of its own, so one per run would mean 100 layers for a year with closed weekends.
 */
function buildDataSet({ kind, color, series, runs }, scales) {
  return {
    data: series.map(({ value }) => ({ value: value === null ? 0 : scales.height - scales.getY(value) })),
    startIndex: runs[0][0].index,
    endIndex: runs.at(-1).at(-1).index,
    lineSegments: runs
      .slice(1)
      .map((run, index) => ({ startIndex: runs[index].at(-1).index, endIndex: run[0].index, color: 'transparent' })),
    color,
    thickness: LINE_WIDTHS[kind] * (scales.spacing < DENSE_SPACING ? 0.55 : 1),
    strokeDashArray: kind === 'prior' ? PRIOR_DASH_PATTERN : undefined,
  };
}

function Bars({ points, scales: { spacing, baselineY }, color }) {
  const width = Math.min(MAX_BAR_WIDTH, spacing * 0.68);
  return points.map(({ index, x, y }) => (
    <Rect
      key={index}
      x={x - width / 2}
      y={Math.min(y, baselineY)}
      width={width}
      height={Math.abs(y - baselineY)}
      rx={Math.min(5, width / 3)}
      fill={color}
    />
  ));
}

/** The static drawing: grid, area or bars, and lines. It is memoized, so moving the cursor does not redraw it. */
export const ChartPlot = memo(function ChartDrawing({ chartLines, ticks, scales, hasBars }) {
  const { colors } = useTheme();
  const { width, height, baselineY } = scales;
  const lines = chartLines
    .map((line) => ({ ...line, runs: splitIntoRuns(line.series, scales) }))
    .filter(({ runs }) => runs.length > 0);
  const currentLine = lines.find(({ kind }) => kind === 'current');
  const strokedLines = lines.filter((line) => !hasBars || line !== currentLine).reverse();
  const dataSet = [LEADING_DATA_SET, ...strokedLines.map((line) => buildDataSet(line, scales))];
  return (
    <View style={styles.plot}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {ticks.map((tick) => (
          <Line
            key={tick}
            x1={0}
            x2={width}
            y1={scales.getY(tick)}
            y2={scales.getY(tick)}
            stroke={tick === 0 && ticks[0] < 0 ? colors.chartPrior : colors.border}
          />
        ))}
        {currentLine && hasBars && <Bars points={currentLine.runs.flat()} scales={scales} color={colors.accentFill} />}
        {currentLine && !hasBars && (
          <AreaFill runs={currentLine.runs} baselineY={baselineY} height={height} color={colors.accentFill} />
        )}
        {strokedLines.flatMap(({ kind, color, runs }, lineIndex) =>
          getIsolatedPoints(runs).map(({ index, x, y }) => (
            <Circle
              key={`${lineIndex}:${index}`}
              cx={x}
              cy={y}
              r={Math.min(LINE_WIDTHS[kind] * 1.5, scales.spacing + 0.5)}
              fill={color}
            />
          )),
        )}
      </Svg>
      <LineChart
        // gifted-charts does not recompute its paths when only `dataSet` changes.
        key={JSON.stringify(dataSet)}
        dataSet={dataSet}
        width={width}
        height={height}
        maxValue={height}
        spacing={scales.spacing}
        initialSpacing={scales.getX(0)}
        endSpacing={0}
        noOfSectionsBelowXAxis={0}
        yAxisExtraHeight={1}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
      />
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
