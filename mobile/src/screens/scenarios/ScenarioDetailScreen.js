import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Note } from '../../components/Note.js';
import { PeriodSelector } from '../../components/PeriodSelector.js';
import { QueryBanner } from '../../components/QueryBanner.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { translate } from '../../i18n/index.js';
import { selectIsFavorite } from '../../redux/favoritesSlice.js';
import { useCurrency } from '../../redux/useCurrency.js';
import { CARD_GAP } from '../../theme/layout.js';
import { FavoriteButton } from './components/FavoriteButton.js';
import { PeriodFootnotes } from './components/PeriodFootnotes.js';
import { ScenarioPlaceholder } from './components/ScenarioPlaceholder.js';
import { useScenarioQuery } from './hooks/useScenarioQuery.js';
import { Widget } from './widgets/Widget.js';

export function ScenarioDetailScreen({ navigation, route }) {
  const { scenarioId } = route.params;
  const currency = useCurrency();
  const isFavorite = useSelector((state) => selectIsFavorite(state, scenarioId));
  const { query, selectorProps } = useScenarioQuery(scenarioId);
  const openTable = useCallback(
    (tableParams) => navigation.navigate('ScenarioTable', { scenarioId, ...tableParams }),
    [navigation, scenarioId],
  );

  const name = query.data?.name ?? route.params.name;
  const scenario = query.data?.hasData ? query.data : null;
  const headerProps =
    query.errorKind === 'notFound'
      ? { title: translate('scenarios.title') }
      : {
          title: name,
          action: <FavoriteButton scenarioId={scenarioId} name={name} isFavorite={isFavorite} />,
          toolbar: <PeriodSelector {...selectorProps} />,
        };
  return (
    <Screen {...headerProps} onBack={navigation.goBack} isScrollable={false}>
      <ScreenList
        query={query}
        data={scenario?.widgets}
        keyExtractor={({ type, metric, dimension }, index) => [index, type, metric, dimension].join()}
        initialNumToRender={5}
        maxToRenderPerBatch={2}
        renderItem={({ item }) => (
          <View style={styles.section}>
            <Widget widget={item} period={scenario.period} currency={currency} onOpenTable={openTable} />
          </View>
        )}
        ListHeaderComponent={
          <>
            <QueryBanner query={query} style={styles.section} />
            {scenario?.isPriorPartial && <Note text={translate('figures.priorPartial')} style={styles.note} />}
          </>
        }
        ListEmptyComponent={<ScenarioPlaceholder query={query} />}
        ListFooterComponent={scenario && <PeriodFootnotes scenario={scenario} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: CARD_GAP },
  note: { marginBottom: CARD_GAP, paddingHorizontal: 4 },
});
