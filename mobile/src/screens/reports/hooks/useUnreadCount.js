import { useSelector } from 'react-redux';
import { countUnreadReports } from '../../../redux/reads/localReads.js';
import { selectReadsById } from '../../../redux/reads/readsSlice.js';
import { useReportList } from './useReportList.js';

/** Returns the number of unread reports in the current workspace, or 0 while it is unknown. */
export function useUnreadCount() {
  const { data } = useReportList('all');
  const readsById = useSelector(selectReadsById);
  return data ? countUnreadReports(data.pages, readsById) : 0;
}
