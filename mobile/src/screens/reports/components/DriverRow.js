import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { TrendChart } from '../../../components/charts/TrendChart.js';
import { Touchable } from '../../../components/Touchable.js';
import { translate } from '../../../i18n/index.js';
import { useStyles, useTheme } from '../../../theme/ThemeProvider.js';
import { SignedBar } from './SignedBar.js';
import { DIRECTION_COLORS, SignedFigure } from './SignedFigure.js';

/** One row of `describeDriverList`. A tap shows or hides the segment's own daily line. `isStacked` puts the figures below the name. */
export function DriverRow({ row, currency, isStacked }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const { metric, name, amount } = row;
  const isRemainder = row.kind === 'remainder';
  const color = isRemainder ? 'textSecondary' : DIRECTION_COLORS[amount.direction];
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const chartLabel = translate('drivers.row.chartLabel', { metric: translate(`metrics.name.${metric}`), name });
  return (
    <View style={styles.container}>
      <Touchable aria-expanded={isExpanded} style={styles.row} onPress={() => setIsExpanded(!isExpanded)}>
        <View style={isStacked ? styles.stackedHeader : styles.header}>
          <View style={styles.names}>
            <View style={styles.nameLine}>
              <AppText variant="subheading" style={styles.name}>
                {name}
              </AppText>
              <View>
                <Chevron size={16} color={isExpanded ? colors.accent : colors.textSecondary} />
              </View>
            </View>
            <AppText variant="caption">{row.subject}</AppText>
          </View>
          <View style={isStacked ? styles.detail : styles.figures}>
            <View style={styles.share}>
              <AppText variant="heading" color={color} isNumeric>
                {row.share}
              </AppText>
              <AppText variant="footnote">{row.shareSuffix}</AppText>
            </View>
            <SignedFigure amount={amount} variant="caption" color="textSecondary" />
          </View>
        </View>
        <SignedBar {...row.bar} color={colors[isRemainder ? 'chartPrior' : color]} />
        {row.details.map(({ text, effect }) => (
          <View key={text} style={styles.detail}>
            <AppText variant="footnote" isNumeric style={styles.name}>
              {text}
            </AppText>
            {effect ? (
              <AppText variant="footnote" isNumeric>
                {effect}
              </AppText>
            ) : null}
          </View>
        ))}
      </Touchable>
      {isExpanded && (
        <Card variant="inset" style={styles.chart}>
          <TrendChart
            label={chartLabel}
            metric={metric}
            currency={currency}
            series={row.series}
            priorSeries={row.priorSeries}
            height={120}
          />
        </Card>
      )}
    </View>
  );
}

const createStyles = ({ radii }) => ({
  container: { gap: 10 },
  row: { gap: 3 },
  header: { flexDirection: 'row', gap: 12 },
  stackedHeader: { gap: 2 },
  names: { flexGrow: 1, flexShrink: 1, gap: 1, paddingTop: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
  share: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  chart: { padding: 14, borderRadius: radii.control },
});
