import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { useHardwareBack } from '../../components/useHardwareBack.js';
import { translate } from '../../i18n/index.js';
import { linkResolved, linkRetried, selectLinkErrorKind } from '../../redux/links/pendingLinkSlice.js';
import { useOfflineRetry } from '../../redux/useOfflineRetry.js';
import { useServices } from '../../services/ServicesContext.js';
import { ReportNotAvailable, ReportSkeleton } from '../reports/components/ReportPlaceholders.js';

/** Replaces the tabs and the picker while a link's report is looked up outside the current workspace, or is unavailable. */
export function PendingLinkScreen() {
  const dispatch = useDispatch();
  const { network } = useServices();
  const errorKind = useSelector(selectLinkErrorKind);
  const showReportList = () => dispatch(linkResolved({ type: 'reportList' }));
  const retryLookup = () => dispatch(linkRetried());

  useHardwareBack(showReportList);
  useEffect(() => network.subscribe((isConnected) => isConnected && dispatch(linkRetried())), [dispatch, network]);
  useOfflineRetry(errorKind === 'offline', retryLookup);

  return (
    <Screen title={translate('reports.name.unknown')} onBack={showReportList} hasBottomInset>
      <QueryPlaceholder
        query={{ errorKind, refresh: retryLookup }}
        skeleton={<ReportSkeleton />}
        notFound={<ReportNotAvailable onShowReports={showReportList} />}
      />
    </Screen>
  );
}
