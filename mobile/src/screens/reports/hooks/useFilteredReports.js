import { useReportList } from './useReportList.js';

const FILTER_PREDICATES = {
  all: () => true,
  unread: ({ isRead }) => !isRead,
  high: ({ importance }) => importance === 'high',
};

export const REPORT_FILTERS = Object.keys(FILTER_PREDICATES);

/**
 * Like `useReportList`. Until the server has answered for `filter`, the matches in the unfiltered list stand in, so a
 * filter responds at once and works offline. `refresh` also refreshes that list, which has the unread count.
 */
export function useFilteredReports(filter) {
  const fullList = useReportList('all');
  const filteredList = useReportList(filter);
  const source = filteredList.data ? filteredList : fullList;
  const reports = source.reports.filter(FILTER_PREDICATES[filter]);
  const isConclusive = source === filteredList || reports.length > 0 || source.data?.pages.at(-1).nextCursor === null;
  return {
    ...filteredList,
    ...(isConclusive && { data: source.data, fetchedAt: source.fetchedAt }),
    reports,
    refresh: () => Promise.all([filteredList.refresh(), filter !== 'all' && fullList.refresh()]),
  };
}
