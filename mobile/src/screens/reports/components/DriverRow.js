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

/**
 * One row of `describeDriverList`. A tap shows or hides the segment's own daily line. The amount is the main figure,
 * because its sign always agrees with the bar; a share's sign is reversed in a fall. `isStacked` puts the figures
 * below the name.
 */
export function DriverRow({ row, currency, isStacked }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const { metric, name, exclusion, amount } = row;
  const isRemainder = row.kind === 'remainder';
  const color = isRemainder ? 'textSecondary' : DIRECTION_COLORS[amount.direction];
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const chartLabel = translate('drivers.row.chartLabel', { metric: translate(`metrics.name.${metric}`), name });
  return (
    <View style={styles.container}>
      <Touchable aria-expanded={isExpanded} style={styles.row} onPress={() => setIsExpanded(!isExpanded)}>
        <View style={isStacked ? styles.stackedHeader : styles.header}>
          <View style={styles.names}>
            <AppText variant="subheading">
              {row.value}
              {exclusion && <AppText color="textSecondary"> {exclusion}</AppText>}
            </AppText>
            <AppText variant="caption">{row.subject}</AppText>
          </View>
          <View style={isStacked ? styles.stackedFigures : styles.figures}>
            <SignedFigure amount={amount} color={color} />
            <AppText variant="caption">
              <AppText variant="caption" color="textPrimary" style={styles.share}>
                {row.share}
              </AppText>{' '}
              {row.shareSuffix}
            </AppText>
          </View>
        </View>
        <SignedBar {...row.bar} color={colors[isRemainder ? 'chartPrior' : color]} />
        <View style={styles.footer}>
          <AppText variant="footnote" style={styles.details}>
            {row.details.join('\n')}
          </AppText>
          <View style={styles.disclosure}>
            <AppText variant="footnote" color="accent">
              {translate('drivers.row.byDay')}
            </AppText>
            <Chevron size={14} color={colors.accent} />
          </View>
        </View>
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

const createStyles = ({ fonts, radii }) => ({
  container: { gap: 10 },
  row: { gap: 4 },
  header: { flexDirection: 'row', gap: 12 },
  stackedHeader: { gap: 4 },
  names: { flexGrow: 1, flexShrink: 1, gap: 1, paddingTop: 1 },
  figures: { alignItems: 'flex-end' },
  stackedFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  share: { fontFamily: fonts.semibold },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  details: { flex: 1 },
  disclosure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  chart: { padding: 14, borderRadius: radii.control },
});
