import { hasSameOrigin } from '@daymark/common/links';
import Lock from 'lucide-react-native/icons/lock';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { translate } from '../../i18n/index.js';
import { selectPlatformUrls } from '../../redux/links/pendingLinkSlice.js';
import { selectWorkspaces } from '../../redux/session/selectors.js';
import { PlatformWebView } from './PlatformWebView.js';

export function PlatformPageScreen({ navigation, route }) {
  const { url } = route.params;
  const platformUrls = useSelector(selectPlatformUrls);
  const workspace = useSelector(selectWorkspaces).find(({ platformUrl }) => hasSameOrigin(url, platformUrl));
  return (
    <Screen
      title={workspace?.companyName ?? translate('links.pageTitle')}
      subtitle={new URL(url).host}
      onBack={navigation.goBack}
      isScrollable={!workspace}
      hasBottomInset
    >
      {workspace ? (
        <PlatformWebView key={url} pageUrl={url} platformUrls={platformUrls} onClose={navigation.goBack} />
      ) : (
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={translate('links.pageNotAvailable')}
          message={translate('common.errors.notFound.message')}
        />
      )}
    </Screen>
  );
}
