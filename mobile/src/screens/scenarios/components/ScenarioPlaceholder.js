import Lock from 'lucide-react-native/icons/lock';
import { EmptyPeriod } from '../../../components/EmptyPeriod.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder.js';
import { Shimmer } from '../../../components/Shimmer.js';
import { translate } from '../../../i18n/index.js';

const SKELETON_HEIGHTS = [84, 190, 260];

/** What a scenario's screens show while `query` has no figures. */
export function ScenarioPlaceholder({ query }) {
  if (query.data) return <EmptyPeriod data={query.data} />;
  return (
    <QueryPlaceholder
      query={query}
      skeleton={SKELETON_HEIGHTS.map((height) => (
        <Shimmer key={height} height={height} />
      ))}
      notFound={
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={translate('scenarios.notAvailable')}
          message={translate('common.errors.notFound.message')}
        />
      }
    />
  );
}
