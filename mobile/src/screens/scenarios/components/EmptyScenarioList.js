import Layers from 'lucide-react-native/icons/layers';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { EmptyState } from '../../../components/EmptyState.js';
import { translate } from '../../../i18n/index.js';

const getText = (key) => translate(`scenarios.empty.${key}`);

/** Says why the list is empty. `onShowAll` is given only while the list is limited to favorites. */
export function EmptyScenarioList({ hasScenarios, isSearching, onShowAll }) {
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        title={getText('noMatches')}
        message={getText('noMatchesHint')}
        actionLabel={getText('searchAll')}
        onAction={onShowAll}
      />
    );
  }
  if (!onShowAll) return <EmptyState icon={Layers} title={getText('none')} message={getText('noneHint')} />;
  return (
    <EmptyState
      icon={Star}
      title={getText('favorites')}
      actionLabel={getText('browse')}
      onAction={hasScenarios ? onShowAll : null}
    />
  );
}
