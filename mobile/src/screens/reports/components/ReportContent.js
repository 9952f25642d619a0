import { formatDate } from '@daymark/common/dateFormats';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Card } from '../../../components/Card.js';
import { hasPriorData } from '../../../components/charts/series.js';
import { translate } from '../../../i18n/index.js';
import { formatTimestamp } from '../../../i18n/timestampFormats.js';
import { selectCurrentWorkspace } from '../../../redux/session/selectors.js';
import { describeReport } from '../texts/describeReport.js';
import { DriverSection } from './DriverSection.js';
import { KpiExplorer } from './KpiExplorer.js';
import { NoteRow } from './NoteRow.js';
import { ReportHeadline } from './ReportHeadline.js';
import { SplitTiles } from './SplitTiles.js';
import { SummaryCard } from './SummaryCard.js';
import { VariationCard } from './VariationCard.js';

export function ReportContent({ report }) {
  const { currency, companyName } = useSelector(selectCurrentWorkspace);
  const { takeaways, sections, variation, splits, tradingDays } = describeReport(report, currency);
  return (
    <>
      <ReportHeadline report={report} takeaways={takeaways} />
      {report.isPriorPartial && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={translate('reports.priorPartial')}
          detail={translate('reports.priorPartialDetail', {
            priorStart: formatDate(report.priorStart),
          })}
        />
      )}
      <SummaryCard summary={report.summary} source={report.summarySource} />
      <KpiExplorer report={report} currency={currency} />
      {/* The first period of a workspace has no change to explain. */}
      {hasPriorData(report.kpis.sales) &&
        sections.map((section) => <DriverSection key={section.title} section={section} currency={currency} />)}
      {variation && <VariationCard variation={variation} />}
      {splits.map(({ title, subtitle, parts }) => (
        <Card key={title} title={title} subtitle={subtitle}>
          <SplitTiles parts={parts} />
        </Card>
      ))}
      {tradingDays && (
        <Card>
          <NoteRow note={tradingDays} />
        </Card>
      )}
      <View style={styles.footer}>
        <AppText variant="footnote" style={styles.footerText}>
          {translate('reports.generated', { company: companyName, time: formatTimestamp(report.createdAt) })}
        </AppText>
        {report.revisedAt !== null && (
          <AppText variant="footnote" style={styles.footerText}>
            {translate('reports.revised', { time: formatTimestamp(report.revisedAt) })}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 4, paddingTop: 4 },
  footerText: { textAlign: 'center' },
});
