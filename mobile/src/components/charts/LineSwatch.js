import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { PRIOR_DASH_PATTERN } from './ChartPlot.js';

const DOT_STYLE = { width: 8, height: 8, borderRadius: 4 };

/** The key to a chart line in the legend and the tooltip. */
export function LineSwatch({ line: { kind, color } }) {
  if (kind === 'named') return <View style={[DOT_STYLE, { backgroundColor: color }]} />;
  const strokeProps = kind === 'prior' ? { strokeWidth: 1.5, strokeDasharray: PRIOR_DASH_PATTERN } : { strokeWidth: 3 };
  return (
    <Svg width={20} height={4}>
      <Line x1={0} x2={20} y1={2} y2={2} stroke={color} {...strokeProps} />
    </Svg>
  );
}
