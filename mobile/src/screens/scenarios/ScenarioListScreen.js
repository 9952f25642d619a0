import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { QueryBanner } from '../../components/QueryBanner.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Shimmer } from '../../components/Shimmer.js';
import { translate } from '../../i18n/index.js';
import { listScenarios } from '../../redux/endpoints/scenarios.js';
import { useWorkspaceQuery } from '../../redux/useWorkspaceQuery.js';
import { EmptyScenarioList } from './components/EmptyScenarioList.js';
import { GroupHeader } from './components/GroupHeader.js';
import { ScenarioRow } from './components/ScenarioRow.js';
import { SearchField } from './components/SearchField.js';
import { useScenarioItems } from './hooks/useScenarioItems.js';

const FILTERS = ['favorites', 'all'];

function ListSkeleton() {
  return [200, 135].flatMap((height) => [
    <Shimmer key={`title${height}`} width={110} height={16} style={styles.skeletonTitle} />,
    <Shimmer key={height} height={height} />,
  ]);
}

export function ScenarioListScreen({ navigation }) {
  const query = useWorkspaceQuery(listScenarios);
  const [filter, setFilter] = useState('all');
  const { items, searchQuery, applySearch, toggleGroup } = useScenarioItems(query.data, filter);

  const openScenario = useCallback(
    ({ id, name }) => {
      Keyboard.dismiss();
      navigation.navigate('ScenarioDetail', { scenarioId: id, name });
    },
    [navigation],
  );
  const renderItem = ({ item: { key, ...itemProps } }) =>
    itemProps.scenario ? (
      <ScenarioRow {...itemProps} onOpen={openScenario} />
    ) : (
      <GroupHeader {...itemProps} onToggle={toggleGroup} />
    );

  const toolbar = (
    <>
      <SearchField label={translate('scenarios.search')} onSearch={applySearch} />
      <SegmentedControl
        label={translate('scenarios.filter.label')}
        options={FILTERS.map((value) => ({ value, label: translate(`scenarios.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
        style={styles.filter}
      />
    </>
  );
  const emptyList = query.data ? (
    <EmptyScenarioList
      hasScenarios={query.data.length > 0}
      isSearching={searchQuery !== ''}
      onShowAll={filter === 'favorites' ? () => setFilter('all') : null}
    />
  ) : (
    <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
  );
  return (
    <Screen title={translate('scenarios.title')} toolbar={toolbar} isScrollable={false}>
      {/* The key starts each new result at its top, with only its first rows rendered. */}
      <ScreenList
        key={`${filter}:${searchQuery}`}
        query={query}
        data={items}
        renderItem={renderItem}
        initialNumToRender={12}
        ListHeaderComponent={<QueryBanner query={query} style={styles.banner} />}
        ListEmptyComponent={emptyList}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { marginBottom: -6 },
  banner: { marginTop: 6 },
  skeletonTitle: { marginTop: 14, marginLeft: 4 },
});
