import { formatMetric } from '@daymark/common/numberFormats';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { Sparkline } from '../../../components/charts/Sparkline.js';
import { DeltaBadge } from '../../../components/DeltaBadge.js';
import { describeFigure } from '../../../i18n/figureTexts.js';
import { translate } from '../../../i18n/index.js';

/** A `kpi` widget without a dimension. */
export function FigureWidget({ widget: { metric, data }, currency }) {
  const name = translate(`metrics.name.${metric}`);
  const valueText = formatMetric(metric, data.value, { currency });
  return (
    <Card accessible role="group" aria-label={describeFigure(name, valueText, data)} style={styles.card}>
      <View style={styles.row}>
        <AppText variant="caption" style={styles.name}>
          {name}
        </AppText>
        <DeltaBadge comparison={data} />
      </View>
      <View style={styles.row}>
        <AppText variant="figure" isNumeric>
          {valueText}
        </AppText>
        <Sparkline series={data.series} style={styles.sparkline} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 13 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  name: { flexShrink: 1 },
  sparkline: { flex: 1, maxWidth: '50%' },
});
