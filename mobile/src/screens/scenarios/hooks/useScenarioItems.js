import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { createSearch } from '../../../i18n/searchText.js';
import { selectPendingFavorites } from '../../../redux/favoritesSlice.js';
import { buildListItems } from '../listItems.js';

const toggleId = (ids, id) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]);

/** Returns the list items for `scenarios` under `filter` (`favorites` or `all`), with the search and group controls. */
export function useScenarioItems(scenarios, filter) {
  const pendingFavorites = useSelector(selectPendingFavorites);
  const [searchQuery, setSearchQuery] = useState('');
  // A search has its own collapsed groups, so it opens every match and leaves the user's arrangement as it was.
  const [collapsedIds, setCollapsedIds] = useState({ browse: [], search: [] });
  const mode = searchQuery ? 'search' : 'browse';

  const search = useMemo(() => createSearch(scenarios ?? [], (scenario) => scenario.name), [scenarios]);
  const items = useMemo(() => {
    const visibleScenarios = search(searchQuery)
      .map((scenario) =>
        scenario.id in pendingFavorites ? { ...scenario, isFavorite: pendingFavorites[scenario.id] } : scenario,
      )
      .filter((scenario) => filter === 'all' || scenario.isFavorite);
    return buildListItems(visibleScenarios, collapsedIds[mode]);
  }, [search, searchQuery, pendingFavorites, filter, collapsedIds, mode]);

  const applySearch = useCallback((text) => {
    setSearchQuery(text.trim());
    setCollapsedIds((ids) => ({ ...ids, search: [] }));
  }, []);
  const toggleGroup = useCallback(
    (groupId) => setCollapsedIds((ids) => ({ ...ids, [mode]: toggleId(ids[mode], groupId) })),
    [mode],
  );
  return { items, searchQuery, applySearch, toggleGroup };
}
