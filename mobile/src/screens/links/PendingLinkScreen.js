import Lock from 'lucide-react-native/icons/lock';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryPlaceholder } from '../../components/QueryPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { Shimmer } from '../../components/Shimmer.js';
import { useHardwareBack } from '../../components/useHardwareBack.js';
import { translate } from '../../i18n/index.js';
import { linkResolved, linkRetried, selectLinkErrorKind } from '../../redux/links/pendingLinkSlice.js';
import { useServices } from '../../services/ServicesContext.js';

/** Replaces the tabs and the picker while a link's report is looked up outside the current workspace, or is unavailable. */
export function PendingLinkScreen() {
  const dispatch = useDispatch();
  const { network } = useServices();
  const errorKind = useSelector(selectLinkErrorKind);
  const showReportList = () => dispatch(linkResolved({ type: 'reportList' }));

  useHardwareBack(showReportList);
  useEffect(() => network.subscribe((isConnected) => isConnected && dispatch(linkRetried())), [dispatch, network]);

  return (
    <Screen title={translate('links.reportTitle')} onBack={showReportList} hasBottomInset>
      <QueryPlaceholder
        query={{ errorKind, refresh: () => dispatch(linkRetried()) }}
        skeleton={<Shimmer height={200} />}
        notFound={<EmptyState icon={Lock} tone="neutral" title="This report is not available to your account" />}
      />
    </Screen>
  );
}
