import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { Sparkline } from '../../../components/charts/Sparkline.js';
import { DeltaBadge } from '../../../components/DeltaBadge.js';
import { describeFigure } from '../../../i18n/figureTexts.js';
import { translate } from '../../../i18n/index.js';

/** With `isNarrow`, the change is below the value, not beside the name. */
export function KpiCard({ metric, kpi, valueText, isNarrow, onPress }) {
  const name = translate(`metrics.shortName.${metric}`);
  return (
    <Card
      aria-label={describeFigure(name, valueText, kpi)}
      accessibilityHint={translate('dashboard.cardHint')}
      style={styles.card}
      onPress={onPress}
    >
      <View style={styles.header}>
        <AppText variant="caption">{name}</AppText>
        {!isNarrow && <DeltaBadge comparison={kpi} />}
      </View>
      <AppText variant="figure" isNumeric>
        {valueText}
      </AppText>
      {isNarrow && <DeltaBadge comparison={kpi} style={styles.stackedBadge} />}
      <Sparkline series={kpi.series} style={styles.sparkline} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 3, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: 22,
    marginRight: -3,
  },
  stackedBadge: { alignSelf: 'flex-start' },
  sparkline: { marginTop: 'auto' },
});
