import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider.js';
import { AreaFill } from './AreaFill.js';
import { buildLinePath, createScales, getIsolatedPoints, splitIntoRuns } from './geometry.js';
import { useLayoutWidth } from './useLayoutWidth.js';

/** The shape of `series`, without axes. It is decorative, so screen readers skip it. */
export function Sparkline({ series, height = 32, style }) {
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const values = series.map(({ value }) => value).filter((value) => value !== null);
  const range = { min: Math.min(...values), max: Math.max(...values) };
  const scales = createScales({ width, height, insetX: 2, insetY: 4, pointCount: series.length, ...range });
  const runs = splitIntoRuns(series, scales);
  return (
    <View aria-hidden style={[{ height }, style]} onLayout={handleLayout}>
      {width > 0 && runs.length > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <AreaFill runs={runs} baselineY={height} height={height} color={colors.accentFill} />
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
