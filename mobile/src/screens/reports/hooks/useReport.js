import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { reportEndpoints } from '../../../redux/endpoints/reports.js';
import { isReportRead } from '../../../redux/reads/localReads.js';
import { selectReadsById } from '../../../redux/reads/readsSlice.js';
import { markReportRead, refreshReportLists } from '../../../redux/reads/readThunks.js';
import { useWorkspaceQuery } from '../../../redux/useWorkspaceQuery.js';

/** Returns the query of a report, and marks the report read while its screen is focused. */
export function useReport(reportId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const query = useWorkspaceQuery(reportEndpoints.getReport, { reportId });
  const report = query.data;
  const isUnread = useSelector((state) => Boolean(report) && !isReportRead(report, report, selectReadsById(state)));

  useEffect(() => {
    if (isFocused && isUnread) dispatch(markReportRead(report));
  }, [dispatch, isFocused, isUnread, report]);

  // The lists may still show a report that has been deleted.
  useEffect(() => {
    if (query.errorKind === 'notFound') dispatch(refreshReportLists());
  }, [dispatch, query.errorKind]);

  // A stored report rarely changes, so its age is shown only once the request for a newer copy has failed.
  return query.errorKind ? query : { ...query, fetchedAt: undefined };
}
