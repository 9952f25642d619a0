import { QueryBanner } from '../../components/QueryBanner.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { translate } from '../../i18n/index.js';
import { ReportContent } from './components/ReportContent.js';
import { ReportNotAvailable, ReportSkeleton } from './components/ReportPlaceholders.js';
import { ShareButton } from './components/ShareButton.js';
import { useReport } from './hooks/useReport.js';

export function ReportDetailScreen({ navigation, route }) {
  const { reportId } = route.params;
  const query = useReport(reportId);
  const report = query.data;

  function showReports() {
    // This screen may be in the Dashboard's stack, where it would otherwise remain.
    navigation.goBack();
    navigation.navigate('ReportsTab', { screen: 'ReportList', pop: true });
  }

  return (
    <Screen
      // A link can replace the report of an open screen, which must then start at the top.
      key={reportId}
      title={translate(`reports.name.${report?.period ?? 'unknown'}`)}
      action={report && <ShareButton report={report} />}
      query={query}
      onBack={navigation.goBack}
    >
      <QueryBanner query={query} />
      {report ? (
        <ReportContent report={report} />
      ) : (
        <QueryPlaceholder
          query={query}
          skeleton={<ReportSkeleton />}
          notFound={<ReportNotAvailable onShowReports={showReports} />}
        />
      )}
    </Screen>
  );
}
