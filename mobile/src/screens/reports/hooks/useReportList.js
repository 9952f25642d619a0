import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { reportEndpoints } from '../../../redux/endpoints/reports.js';
import { listReports } from '../../../redux/reads/localReads.js';
import { selectReadsById } from '../../../redux/reads/readsSlice.js';
import { useWorkspaceInfiniteQuery } from '../../../redux/useWorkspaceQuery.js';

/** Returns the paged query for `filter` (`all`, `unread` or `high`), plus its loaded `reports` with local reads applied. */
export function useReportList(filter) {
  const query = useWorkspaceInfiniteQuery(reportEndpoints.listReports, { filter });
  const readsById = useSelector(selectReadsById);
  const reports = useMemo(() => listReports(query.data?.pages ?? [], readsById), [query.data, readsById]);
  return { ...query, reports };
}
