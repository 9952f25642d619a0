import { getWeekday } from '@daymark/common/calendar';
import { View } from 'react-native';
import { translate } from '../../i18n/index.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../AppText.js';
import { LineSwatch } from './LineSwatch.js';

/** The date at `index`, and the value of each of `chartLines` there. */
export function ChartTooltip({ chartLines, index, formatValue }) {
  const styles = useStyles(createStyles);
  const selectedDate = chartLines[0].series[index].date;
  // Periods of 30 days pair a Monday with a Saturday, which would otherwise look like a real difference.
  const getDateStyle = (date) => (getWeekday(date) === getWeekday(selectedDate) ? 'day' : 'weekday');

  function renderValue(line, lineIndex) {
    if (index >= line.series.length) return null;
    const { date, value } = line.series[index];
    if (line.kind === 'named') {
      return (
        <View key={lineIndex} style={styles.row}>
          <LineSwatch line={line} />
          <AppText variant="axis" numberOfLines={1} style={styles.name}>
            {line.name}
          </AppText>
          <AppText variant="axis" color="textPrimary" isNumeric style={styles.value}>
            {formatValue(value)}
          </AppText>
        </View>
      );
    }
    return line.kind === 'current' ? (
      <AppText key={lineIndex} variant="compactLabel" isNumeric style={styles.value}>
        {formatValue(value)}
      </AppText>
    ) : (
      <AppText key={lineIndex} variant="axis" isNumeric>
        {translate('charts.priorValue', {
          date: line.formatPointDate(date, getDateStyle(date)),
          value: formatValue(value),
        })}
      </AppText>
    );
  }

  return (
    <View role="tooltip" style={styles.tooltip}>
      <AppText variant="axis">{chartLines[0].formatPointDate(selectedDate, 'weekday')}</AppText>
      {chartLines.map(renderValue)}
    </View>
  );
}

const createStyles = ({ colors, fonts, radii }) => ({
  tooltip: {
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1, maxWidth: 110, marginRight: 'auto' },
  value: { fontFamily: fonts.bold },
});
