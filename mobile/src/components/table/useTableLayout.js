import { isNewValue } from '@daymark/common/metrics';
import { formatMetric } from '@daymark/common/numberFormats';
import { useMemo } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { estimateFigureWidth } from '../../theme/figureWidth.js';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../theme/layout.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { getChangeColumnWidth } from './TableColumns.js';

// The horizontal padding and borders of a Card.
const CARD_INSETS = 34;
const MIN_LABEL_WIDTH = 104;

function chooseArrangement(spareWidth, changeWidth) {
  if (spareWidth >= changeWidth) return 'threeColumns';
  return spareWidth >= 0 ? 'twoColumns' : 'oneColumn';
}

/** Returns the `layout` that a table's header and all of its `rows` share, so that their columns stay aligned. */
export function useTableLayout(rows, metric, currency) {
  const { fontScale } = useTheme();
  const tableWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_PADDING - CARD_INSETS;
  return useMemo(() => {
    const formatValue = (value) => formatMetric(metric, value, { currency, style: 'full' });
    const maxMagnitude = rows.reduce((maximum, { value }) => Math.max(maximum, Math.abs(value)), 0);
    const valueWidth = estimateFigureWidth([formatValue(maxMagnitude)], 'subheading', fontScale);
    const hasChanges = rows.some((row) => row.deltaPct !== null || isNewValue(row));
    const spareWidth = tableWidth - MIN_LABEL_WIDTH * fontScale - valueWidth;
    const arrangement = chooseArrangement(spareWidth, hasChanges ? getChangeColumnWidth(fontScale) : 0);
    return { metric, formatValue, hasChanges, arrangement };
  }, [rows, metric, currency, tableWidth, fontScale]);
}
