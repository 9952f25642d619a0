import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.js';
import { AreaFill } from './AreaFill.js';
import { buildLinePath, createScales, getIsolatedPoints, splitIntoRuns } from './geometry.js';
import { getDefinedPoints } from './series.js';
import { useLayoutWidth } from './useLayoutWidth.js';

const HEIGHT = 32;
// The smallest value range, relative to its center, so that a negligible move does not fill the height.
const MIN_RELATIVE_RANGE = 0.05;

function getValueRange(points) {
  const values = points.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, (MIN_RELATIVE_RANGE * Math.abs(min + max)) / 2 - (max - min)) / 2;
  return { min: min - padding, max: max + padding };
}

/** The shape of `series`. It has no date axis to explain a gap, so it omits null values. Screen readers skip it. */
export function Sparkline({ series, style }) {
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const points = getDefinedPoints(series);
  const domain = { pointCount: points.length, ...getValueRange(points) };
  const runs = splitIntoRuns(points, createScales({ width, height: HEIGHT, insetX: 2, insetY: 4, ...domain }));
  return (
    <View aria-hidden style={[{ height: HEIGHT }, style]} onLayout={handleLayout}>
      {width > 0 && runs.length > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <AreaFill runs={runs} baselineY={HEIGHT} height={HEIGHT} color={colors.accentFill} />
          <Path
            d={buildLinePath(runs)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {getIsolatedPoints(runs).map(({ index, x, y }) => (
            <Circle key={index} cx={x} cy={y} r={2} fill={colors.accent} />
          ))}
        </Svg>
      )}
    </View>
  );
}
