import { StyleSheet } from 'react-native';
import { translate } from '../i18n/index.js';
import { estimateFigureWidth } from '../theme/figureWidth.js';
import { CARD_GAP } from '../theme/layout.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { useLayoutWidth } from './charts/useLayoutWidth.js';

// The horizontal padding and borders of a KpiTile.
const TILE_INSETS = 30;
// In the header of a KpiTile, at the default text size.
const NAME_CHARACTER_WIDTH = 6.3;
const BADGE_CHARACTER_WIDTH = 7.7;
const BADGE_INSETS = 31;

const estimateHeaderWidth = ({ metric, change }) =>
  translate(`metrics.shortName.${metric}`).length * NAME_CHARACTER_WIDTH +
  (change ? BADGE_INSETS + change.text.length * BADGE_CHARACTER_WIDTH : 0);

/** Returns one layout for all `tiles`, each `{ metric, valueText, change }`: the grid's props, a cell's style, and `isNarrow`. */
export function useKpiGridLayout(tiles) {
  const valueTexts = tiles.map(({ valueText }) => valueText);
  const { fontScale } = useTheme();
  const [width, onLayout] = useLayoutWidth();
  const getContentWidth = (count) => (width || Infinity) / count - CARD_GAP - TILE_INSETS;
  const columnCount = estimateFigureWidth(valueTexts, 'figure', fontScale) <= getContentWidth(2) ? 2 : 1;
  return {
    gridProps: { style: styles.grid, onLayout },
    cellStyle: [styles.cell, { width: `${100 / columnCount}%` }],
    isNarrow: getContentWidth(columnCount) < Math.max(...tiles.map(estimateHeaderWidth)) * fontScale,
  };
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CARD_GAP / 2 },
  cell: { padding: CARD_GAP / 2 },
});
