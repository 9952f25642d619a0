import { StyleSheet } from 'react-native';
import { estimateFigureWidth } from '../theme/figureWidth.js';
import { CARD_GAP } from '../theme/layout.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { useLayoutWidth } from './charts/useLayoutWidth.js';

// The horizontal padding and borders of a KpiTile.
const TILE_INSETS = 30;
// The width that a metric's name and its badge need side by side, at the default text size.
const HEADER_WIDTH = 140;

/** Returns one layout for the KpiTiles that show `valueTexts`: the grid's props, each cell's style, and `isNarrow`. */
export function useKpiGridLayout(valueTexts) {
  const { fontScale } = useTheme();
  const [width, onLayout] = useLayoutWidth();
  const getContentWidth = (count) => (width || Infinity) / count - CARD_GAP - TILE_INSETS;
  const columnCount = estimateFigureWidth(valueTexts, 'figure', fontScale) <= getContentWidth(2) ? 2 : 1;
  return {
    gridProps: { style: styles.grid, onLayout },
    cellStyle: [styles.cell, { width: `${100 / columnCount}%` }],
    isNarrow: getContentWidth(columnCount) < HEADER_WIDTH * fontScale,
  };
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CARD_GAP / 2 },
  cell: { padding: CARD_GAP / 2 },
});
