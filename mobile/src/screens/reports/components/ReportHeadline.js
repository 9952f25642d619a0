import { formatDateRange } from '@daymark/common/dateFormats';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Badge } from '../../../components/Badge.js';
import { IconTile } from '../../../components/IconTile.js';
import { ImportanceBadge } from '../../../components/ImportanceBadge.js';
import { translate } from '../../../i18n/index.js';
import { formatPeriod } from '../../../i18n/periodFormats.js';
import { NOTE_ICONS } from './noteIcons.js';

/** What moved, and the `takeaways`: why, and whether it is unusual. */
export function ReportHeadline({ report, takeaways }) {
  const periods = translate('figures.comparedPeriods', {
    period: formatPeriod(report.periodStart, report.periodEnd),
    priorPeriod: formatDateRange(report.priorStart, report.priorEnd),
  });
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ImportanceBadge importance={report.importance} />
        {report.revisedAt !== null && <Badge icon={RefreshCw} label={translate('reports.updated')} />}
        <AppText variant="caption" style={styles.wrappingText}>
          {periods}
        </AppText>
      </View>
      <AppText variant="display" headingLevel={2}>
        {report.headline}
      </AppText>
      {takeaways.length > 0 && (
        <View style={styles.row}>
          {takeaways.map(({ kind, title }) => (
            <View key={kind} style={styles.takeaway}>
              <IconTile {...NOTE_ICONS[kind]} size={26} />
              <AppText variant="label" color="textBody" style={styles.wrappingText}>
                {title}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, paddingHorizontal: 2, paddingBottom: 4, paddingTop: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 6 },
  takeaway: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%', paddingRight: 6 },
  wrappingText: { flexShrink: 1 },
});
