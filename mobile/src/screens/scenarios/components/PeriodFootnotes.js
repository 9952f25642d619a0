import { formatDateRange, isOutsideCurrentYear } from '@daymark/common/dateFormats';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { describeDataEnd } from '../../../i18n/figureTexts.js';
import { translate } from '../../../i18n/index.js';

/** States which dates the figures of `scenario` cover. */
export function PeriodFootnotes({ scenario: { periodStart, periodEnd, priorStart, priorEnd, dataEndDate } }) {
  const options = { hasYear: isOutsideCurrentYear(priorEnd) };
  const comparisonText = translate('figures.comparedPeriods', {
    period: formatDateRange(periodStart, periodEnd, options),
    priorPeriod: formatDateRange(priorStart, priorEnd, options),
  });
  return (
    <View style={styles.footnotes}>
      {[comparisonText, describeDataEnd(dataEndDate)].map((text) => (
        <AppText key={text} variant="footnote" style={styles.text}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: 2, marginTop: 4 },
  text: { textAlign: 'center' },
});
