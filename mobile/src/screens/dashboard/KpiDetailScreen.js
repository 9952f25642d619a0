import { getGranularity } from '@daymark/common/granularity';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyPeriod } from '../../components/EmptyPeriod.js';
import { Note } from '../../components/Note.js';
import { PeriodSelector } from '../../components/PeriodSelector.js';
import { QueryBanner } from '../../components/QueryBanner.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { Shimmer } from '../../components/Shimmer.js';
import { buildSeriesRows, NEWEST_FIRST } from '../../components/table/tableRows.js';
import { VirtualizedTable } from '../../components/table/VirtualizedTable.js';
import { translate } from '../../i18n/index.js';
import { getKpis } from '../../redux/endpoints/kpis.js';
import { useCurrency } from '../../redux/useCurrency.js';
import { usePeriod } from '../../redux/usePeriod.js';
import { useWorkspaceQuery } from '../../redux/useWorkspaceQuery.js';
import { CARD_GAP } from '../../theme/layout.js';
import { KpiSummary } from './components/KpiSummary.js';

const SKELETON = (
  <>
    <Shimmer height={328} />
    <Shimmer height={280} />
  </>
);

export function KpiDetailScreen({ navigation, route }) {
  const { metric } = route.params;
  const currency = useCurrency();
  const [period, setPeriod] = usePeriod();
  // Where the Dashboard's reply is already daily, the same arguments share its snapshot.
  const query = useWorkspaceQuery(
    getKpis,
    getGranularity(period) === 'day' ? { period } : { period, granularity: 'day' },
  );
  const { data } = query;
  const rows = useMemo(
    () => (data?.hasData ? buildSeriesRows(data.kpis[metric], { period: data.period, granularity: 'day' }) : []),
    [data, metric],
  );
  return (
    <Screen
      title={translate(`metrics.name.${metric}`)}
      onBack={navigation.goBack}
      toolbar={<PeriodSelector value={period} onChange={setPeriod} />}
      isScrollable={false}
    >
      <VirtualizedTable
        query={query}
        rows={rows}
        labelTitle={translate('figures.table.day')}
        metric={metric}
        currency={currency}
        initialSort={NEWEST_FIRST}
      >
        <QueryBanner query={query} style={styles.section} />
        {!data && <QueryPlaceholder query={query} skeleton={SKELETON} />}
        {data?.hasData === false && <EmptyPeriod data={data} />}
        {data?.hasData && <KpiSummary data={data} metric={metric} currency={currency} style={styles.section} />}
        {rows.some(({ priorValue }) => priorValue !== null) && (
          <Note text={translate(`figures.table.dailyComparison.${period}`)} style={styles.note} />
        )}
      </VirtualizedTable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: CARD_GAP },
  note: { marginBottom: CARD_GAP, paddingHorizontal: 4 },
});
