import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { useHardwareBack } from '../../components/useHardwareBack.js';
import { translate } from '../../i18n/index.js';
import { linkResolved, linkRetried, selectLinkErrorKind } from '../../redux/links/pendingLinkSlice.js';
import { useServices } from '../../services/ServicesContext.js';
import { ReportNotAvailable, ReportSkeleton } from '../reports/components/ReportPlaceholders.js';

const RETRY_DELAY_MS = 15_000;

/** Replaces the tabs and the picker while a link's report is looked up outside the current workspace, or is unavailable. */
export function PendingLinkScreen() {
  const dispatch = useDispatch();
  const { network } = useServices();
  const errorKind = useSelector(selectLinkErrorKind);
  const showReportList = () => dispatch(linkResolved({ type: 'reportList' }));

  useHardwareBack(showReportList);
  useEffect(() => network.subscribe((isConnected) => isConnected && dispatch(linkRetried())), [dispatch, network]);
  // A request can also time out on a weak signal, whose end causes no connectivity event.
  useEffect(() => {
    if (errorKind !== 'offline') return undefined;
    const timer = setTimeout(() => dispatch(linkRetried()), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, errorKind]);

  return (
    <Screen title={translate('reports.name.unknown')} onBack={showReportList} hasBottomInset>
      <QueryPlaceholder
        query={{ errorKind, refresh: () => dispatch(linkRetried()) }}
        skeleton={<ReportSkeleton />}
        notFound={<ReportNotAvailable onShowReports={showReportList} />}
      />
    </Screen>
  );
}
