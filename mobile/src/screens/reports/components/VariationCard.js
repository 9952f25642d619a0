import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { useStyles, useTheme } from '../../../theme/ThemeProvider.js';
import { NoteRow } from './NoteRow.js';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 2;

const getBarHeight = ({ size }) => Math.max(MIN_BAR_HEIGHT, size * MAX_BAR_HEIGHT);

/** The result of `describeVariation`: whether the move is unusual, and its size beside each earlier one. */
export function VariationCard({ variation }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { kind, bars, chartLabel, earlierLabel, currentLabel } = variation;
  const currentBar = bars.at(-1);
  const color = kind === 'unusual' ? 'ai' : 'accent';
  return (
    <Card style={styles.card}>
      <NoteRow note={variation} />
      <View accessible role="img" aria-label={chartLabel} style={styles.chart}>
        <View style={styles.bars}>
          {bars.map((bar) => (
            <View
              key={bar.periodEnd}
              style={[
                styles.bar,
                { height: getBarHeight(bar) },
                bar === currentBar ? { backgroundColor: colors[color] } : styles.earlierBar,
              ]}
            />
          ))}
          <Svg width="100%" height={2} style={[styles.level, { bottom: getBarHeight(currentBar) - 1.5 }]}>
            <Line x1="0" x2="100%" y1={1} y2={1} stroke={colors[color]} strokeDasharray="2 3" />
          </Svg>
        </View>
        <View style={styles.labels}>
          <AppText variant="axis" style={styles.earlierLabel}>
            {earlierLabel}
          </AppText>
          <AppText variant="compactLabel" color={color} isNumeric>
            {currentLabel}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  card: { gap: 16 },
  chart: { gap: 6 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: 8 },
  bar: { flex: 1, maxWidth: 56, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  earlierBar: { backgroundColor: colors.chartPrior, opacity: 0.6 },
  level: { position: 'absolute', left: 0 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  earlierLabel: { flex: 1 },
});
