import { getGranularity } from '@daymark/common/granularity';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { TrendChart } from '../../components/charts/TrendChart.js';
import { EmptyPeriod } from '../../components/EmptyPeriod.js';
import { Note } from '../../components/Note.js';
import { PeriodSelector } from '../../components/PeriodSelector.js';
import { QueryBanner } from '../../components/QueryBanner.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { Shimmer } from '../../components/Shimmer.js';
import { describeDataEnd } from '../../i18n/figureTexts.js';
import { translate } from '../../i18n/index.js';
import { getKpis } from '../../redux/endpoints/kpis.js';
import { refreshReportLists } from '../../redux/reads/readThunks.js';
import { selectCurrentWorkspace } from '../../redux/session/selectors.js';
import { usePeriod } from '../../redux/usePeriod.js';
import { useWorkspaceQuery } from '../../redux/useWorkspaceQuery.js';
import { RADII } from '../../theme/layout.js';
import { LatestReportCard } from '../reports/components/LatestReportCard.js';
import { KpiGrid } from './components/KpiGrid.js';

function SalesTrend({ query, currency }) {
  const { data } = query;
  if (!data) return <QueryPlaceholder query={query} skeleton={<Shimmer height={192} radius={RADII.tile} />} />;
  if (!data.hasData) return <EmptyPeriod data={data} />;
  return (
    <TrendChart
      metric="sales"
      currency={currency}
      label={translate('dashboard.trendTitle')}
      series={data.kpis.sales.series}
      priorSeries={data.kpis.sales.priorSeries}
      granularity={getGranularity(data.period)}
    />
  );
}

export function DashboardScreen({ navigation }) {
  const dispatch = useDispatch();
  const { name, currency } = useSelector(selectCurrentWorkspace);
  const [period, setPeriod] = usePeriod();
  const query = useWorkspaceQuery(getKpis, { period });
  const { data } = query;
  const subtitle = data?.dataEndDate
    ? translate('dashboard.subtitle', { workspace: name, dataThrough: describeDataEnd(data.dataEndDate) })
    : name;

  function refreshWithReports() {
    dispatch(refreshReportLists());
    return query.refresh();
  }

  const screenQuery = { ...query, refresh: refreshWithReports };
  return (
    <Screen title={translate('dashboard.title')} subtitle={subtitle} query={screenQuery}>
      <QueryBanner query={screenQuery} />
      {data?.dataEndDate === null ? (
        <EmptyPeriod data={data} />
      ) : (
        <>
          <LatestReportCard />
          {(data || query.isLoading) && (
            <KpiGrid
              data={data}
              currency={currency}
              onSelect={(metric) => navigation.navigate('KpiDetail', { metric })}
            />
          )}
          <Card title={translate('dashboard.trendTitle')}>
            <PeriodSelector value={period} onChange={setPeriod} style={styles.selector} />
            {data?.hasData && data.isPriorPartial && (
              <Note text={translate('figures.priorPartial')} style={styles.note} />
            )}
            <SalesTrend query={screenQuery} currency={currency} />
          </Card>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: 8 },
  selector: { marginTop: -2, marginBottom: 10 },
});
