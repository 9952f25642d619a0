import { METRICS } from '@daymark/common/metrics';
import { formatMetric } from '@daymark/common/numberFormats';
import { StyleSheet, View } from 'react-native';
import { useLayoutWidth } from '../../../components/charts/useLayoutWidth.js';
import { Shimmer } from '../../../components/Shimmer.js';
import { estimateFigureWidth } from '../../../theme/figureWidth.js';
import { CARD_GAP } from '../../../theme/layout.js';
import { useTheme } from '../../../theme/ThemeProvider.js';
import { KpiCard } from './KpiCard.js';

const CARD_HEIGHT = 114;
const CARD_INSETS = 30;
// The width that a metric's name and its badge need side by side, at the default text size.
const HEADER_WIDTH = 140;
const MISSING_KPI = { value: null, priorValue: null, deltaPct: null, series: [] };

/** The four KPI cards of the reply `data`, or their shimmers without it. All four always share one layout. */
export function KpiGrid({ data, currency, onSelect }) {
  const { fontScale } = useTheme();
  const [measuredWidth, handleLayout] = useLayoutWidth();
  const cards = METRICS.map((metric) => {
    const kpi = data?.hasData ? data.kpis[metric] : MISSING_KPI;
    return { metric, kpi, valueText: formatMetric(metric, kpi.value, { currency }) };
  });

  const valueTexts = cards.map(({ valueText }) => valueText);
  const getContentWidth = (count) => (measuredWidth || Infinity) / count - CARD_GAP - CARD_INSETS;
  const columnCount = estimateFigureWidth(valueTexts, 'figure', fontScale) <= getContentWidth(2) ? 2 : 1;
  const isNarrow = getContentWidth(columnCount) < HEADER_WIDTH * fontScale;
  return (
    <View style={styles.grid} onLayout={handleLayout}>
      {cards.map((card) => (
        <View key={card.metric} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {data ? (
            <KpiCard {...card} isNarrow={isNarrow} onPress={() => onSelect(card.metric)} />
          ) : (
            <Shimmer height={CARD_HEIGHT} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CARD_GAP / 2 },
  cell: { padding: CARD_GAP / 2 },
});
