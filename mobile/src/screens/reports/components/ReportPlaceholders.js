import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from '../../../components/EmptyState.js';
import { Shimmer } from '../../../components/Shimmer.js';
import { translate } from '../../../i18n/index.js';

export function ReportSkeleton() {
  return (
    <>
      <Shimmer height={22} width="68%" radius={11} />
      <Shimmer height={38} width="82%" radius={12} />
      <Shimmer height={30} width="54%" radius={15} />
      <Shimmer height={260} />
      <Shimmer height={166} />
      <Shimmer height={260} />
    </>
  );
}

export function ReportNotAvailable({ onShowReports }) {
  return (
    <EmptyState
      icon={Lock}
      tone="neutral"
      {...translate('reports.notAvailable')}
      actionLabel={translate('reports.empty.showAll')}
      onAction={onShowReports}
    />
  );
}
