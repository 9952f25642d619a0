import CheckCheck from 'lucide-react-native/icons/check-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryBanner } from '../../components/QueryBanner.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { ScreenList } from '../../components/ScreenList.js';
import { Shimmer } from '../../components/Shimmer.js';
import { translate } from '../../i18n/index.js';
import { CARD_GAP } from '../../theme/layout.js';
import { ReportFilters } from './components/ReportFilters.js';
import { ReportListItem } from './components/ReportListItem.js';
import { useFilteredReports } from './hooks/useFilteredReports.js';

const EMPTY_ICONS = { all: Sparkles, unread: CheckCheck, high: Zap };
const SKELETON = Array.from({ length: 5 }, (_, index) => <Shimmer key={index} height={106} />);

export function ReportListScreen({ navigation }) {
  const [filter, setFilter] = useState('all');
  const query = useFilteredReports(filter);
  const { data, reports, errorKind, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const openReport = useCallback((reportId) => navigation.navigate('ReportDetail', { reportId }), [navigation]);

  const emptyState = (
    <EmptyState
      icon={EMPTY_ICONS[filter]}
      {...translate(`reports.empty.${filter}`)}
      actionLabel={translate('reports.empty.showAll')}
      onAction={filter === 'all' ? undefined : () => setFilter('all')}
    />
  );
  // Scrolling loads the next page by itself; the button shows its progress, and retries after a failure.
  const nextPageButton = (
    <Button
      variant="text"
      label={translate('reports.loadMore')}
      isLoading={isFetchingNextPage}
      onPress={() => fetchNextPage()}
    />
  );

  return (
    <Screen
      title={translate('reports.title')}
      toolbar={<ReportFilters filter={filter} onChange={setFilter} />}
      isScrollable={false}
    >
      <ScreenList
        key={filter}

        query={query}
        data={reports}
        renderItem={({ item }) => <ReportListItem report={item} style={styles.spaced} onOpen={openReport} />}
        onEndReached={() => hasNextPage && !errorKind && fetchNextPage()}
        onEndReachedThreshold={1}
        ListHeaderComponent={<QueryBanner query={query} style={styles.spaced} />}
        ListEmptyComponent={
          data ? hasNextPage ? null : emptyState : <QueryPlaceholder query={query} skeleton={SKELETON} />
        }
        ListFooterComponent={hasNextPage ? nextPageButton : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: CARD_GAP },
});
