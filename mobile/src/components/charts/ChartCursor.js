import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme/ThemeProvider.js';
import { ChartTooltip } from './ChartTooltip.js';
import { PointerSurface } from './PointerSurface.js';

const MARKER_SIZE = 12;
const TOOLTIP_OFFSET = 12;
// How far the tooltip may extend over the value axis on the left of the plot.
const TOOLTIP_OVERHANG = 28;

function Selection({ chartLines, scales, index, formatValue }) {
  const styles = useStyles(createStyles);
  const x = scales.getX(index);
  const markers = chartLines
    .map(({ color, series }) => ({ color, value: series[index]?.value ?? null }))
    .filter(({ value }) => value !== null)
    .map(({ color, value }) => ({ color, y: scales.getY(value) }));
  const isTooltipOnLeft = x + TOOLTIP_OVERHANG > scales.width - x;
  const placementStyle = {
    flexDirection: isTooltipOnLeft ? 'row-reverse' : 'row',
    alignItems: markers[0]?.y < scales.height / 2 ? 'flex-end' : 'flex-start',
  };
  // The spacer shrinks when the tooltip is too wide to fit beside the cursor.
  const spacerStyle = {
    flexShrink: 1,
    width: (isTooltipOnLeft ? scales.width - x : x + TOOLTIP_OVERHANG) + TOOLTIP_OFFSET,
  };
  return (
    <View style={styles.layer}>
      <View style={[styles.rule, { left: x - 0.5 }]} />
      {markers.reverse().map(({ color, y }, markerIndex) => (
        <View key={markerIndex} style={[styles.marker, { left: x, top: y, backgroundColor: color }]} />
      ))}
      <View style={[styles.tooltipArea, placementStyle]}>
        <View style={spacerStyle} />
        <ChartTooltip chartLines={chartLines} index={index} formatValue={formatValue} />
      </View>
    </View>
  );
}

/** Marks the point nearest to the finger or mouse, and shows its values. */
export function ChartCursor({ scales, ...selectionProps }) {
  const [x, setX] = useState(null);
  return (
    <>
      {x !== null && <Selection scales={scales} index={scales.getNearestIndex(x)} {...selectionProps} />}
      <PointerSurface onChange={setX} />
    </>
  );
}

const createStyles = ({ colors }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  rule: { position: 'absolute', top: 9, bottom: 9, width: 1, backgroundColor: colors.accent },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  tooltipArea: { position: 'absolute', top: 2, bottom: 14, left: -TOOLTIP_OVERHANG, right: 0 },
});
