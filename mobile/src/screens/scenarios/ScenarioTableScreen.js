import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState.js';
import { PeriodSelector } from '../../components/PeriodSelector.js';
import { QueryBanner } from '../../components/QueryBanner.js';
import { Screen } from '../../components/Screen.js';
import { VirtualizedTable } from '../../components/table/VirtualizedTable.js';
import { translate } from '../../i18n/index.js';
import { createSearch } from '../../i18n/searchText.js';
import { useCurrency } from '../../redux/useCurrency.js';
import { CARD_GAP } from '../../theme/layout.js';
import { ScenarioPlaceholder } from './components/ScenarioPlaceholder.js';
import { SearchField } from './components/SearchField.js';
import { useScenarioQuery } from './hooks/useScenarioQuery.js';
import { UnavailableWidget } from './widgets/UnavailableWidget.js';
import { buildWidgetRows, getRowsTitle, getWidgetTitle } from './widgets/widgetContent.js';
import { WidgetNotes } from './widgets/WidgetNotes.js';

/** Every row of a scenario's table widget, with a search. */
export function ScenarioTableScreen({ navigation, route }) {
  const { scenarioId, metric, dimension, sort } = route.params;
  const currency = useCurrency();
  const { query, selectorProps } = useScenarioQuery(scenarioId);
  const [searchQuery, setSearchQuery] = useState('');
  const period = selectorProps.value;
  const scenario = query.data?.hasData ? query.data : null;

  const widget = useMemo(
    () =>
      scenario?.widgets.find((item) => item.type === 'table' && item.metric === metric && item.dimension === dimension),
    [scenario, metric, dimension],
  );
  const search = useMemo(
    () => createSearch(widget?.data ? buildWidgetRows(widget, period) : [], (row) => row.label),
    [widget, period],
  );
  const rows = useMemo(() => search(searchQuery), [search, searchQuery]);

  function renderStatus() {
    if (!scenario) return <ScenarioPlaceholder query={query} />;
    if (!widget?.data) return <UnavailableWidget missingDimension={widget?.dimension} />;
    if (rows.length === 0) return <EmptyState icon={SearchX} title={translate('scenarios.widget.noRowMatches')} />;
    return <WidgetNotes widget={widget} period={period} style={styles.notes} />;
  }

  const toolbar = (
    <>
      <PeriodSelector {...selectorProps} />
      {dimension ? <SearchField label={translate('scenarios.widget.searchRows')} onSearch={setSearchQuery} /> : null}
    </>
  );
  return (
    <Screen
      title={getWidgetTitle(route.params, period)}
      onBack={navigation.goBack}
      toolbar={toolbar}
      isScrollable={false}
    >
      <VirtualizedTable
        query={query}
        rows={rows}
        scrollKey={searchQuery}
        labelTitle={getRowsTitle(route.params, period)}
        metric={metric}
        currency={currency}
        initialSort={sort}
      >
        <QueryBanner query={query} style={styles.banner} />
        {renderStatus()}
      </VirtualizedTable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: CARD_GAP },
  notes: { marginBottom: CARD_GAP, paddingHorizontal: 4 },
});
