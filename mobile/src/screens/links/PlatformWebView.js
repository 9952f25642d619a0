import Globe from 'lucide-react-native/icons/globe';
import { useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { EmptyState } from '../../components/EmptyState.js';
import { useHardwareBack } from '../../components/useHardwareBack.js';
import { useScrollProps } from '../../components/useScrollProps.js';
import { useToast } from '../../components/useToast.js';
import { translate } from '../../i18n/index.js';
import { linkReceived } from '../../redux/links/pendingLinkSlice.js';
import { useServices } from '../../services/ServicesContext.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { classifyNavigation } from './navigationPolicy.js';

// The library opens whatever fails this prefix match in another app, so every URL passes on to classifyNavigation.
const ALL_ORIGINS = ['*'];

/** Shows `pageUrl` and other pages of its exact origin. The page receives no token, header or message bridge. */
export function PlatformWebView({ pageUrl, platformUrls, onClose }) {
  const { WebView, links } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const scrollProps = useScrollProps();
  const [page, setPage] = useState({ uri: pageUrl, loadCount: 0 });
  // Null, `pageFailed` or `pageOutside`.
  const [failureReason, setFailureReason] = useState(null);
  const webViewRef = useRef(null);
  const hasLoadedRef = useRef(false);
  const canGoBackRef = useRef(false);

  useHardwareBack(() => (canGoBackRef.current && !failureReason ? webViewRef.current.goBack() : onClose()));

  async function openExternalUrl(url) {
    if (!(await links.openExternalUrl(url))) showToast({ message: translate('links.openFailed') });
  }

  /** Returns whether the web view may load `request`, and otherwise hands it to its proper destination. */
  function handleRequest(request) {
    const decision = classifyNavigation(request, { pageUrl, platformUrls });
    if (decision === 'route') dispatch(linkReceived(request.url));
    if (decision === 'external') {
      openExternalUrl(request.url);
      // A refused redirect of the first page raises no error on iOS, so the view would show its spinner forever.
      if (!hasLoadedRef.current) onClose();
    }
    return decision === 'load';
  }

  function handleOpenWindow({ nativeEvent: { targetUrl } }) {
    if (handleRequest({ url: targetUrl })) setPage({ uri: targetUrl, loadCount: page.loadCount + 1 });
  }

  // Android does not consult onShouldStartLoadWithRequest for a form POST, nor wait long for its answer.
  function handleNavigationChange({ url, canGoBack }) {
    canGoBackRef.current = canGoBack;
    if (classifyNavigation({ url }, { pageUrl, platformUrls }) === 'external') setFailureReason('pageOutside');
  }

  if (failureReason) {
    return (
      <ScrollView {...scrollProps}>
        <EmptyState
          icon={Globe}
          tone="warning"
          {...translate(`links.${failureReason}`)}
          onAction={() => setFailureReason(null)}
        />
      </ScrollView>
    );
  }
  return (
    <WebView
      key={page.loadCount}
      ref={webViewRef}
      source={{ uri: page.uri }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleRequest}
      onOpenWindow={handleOpenWindow}
      onNavigationStateChange={handleNavigationChange}
      onLoad={() => (hasLoadedRef.current = true)}
      onError={() => setFailureReason('pageFailed')}
      onRenderProcessGone={() => setFailureReason('pageFailed')}
      onContentProcessDidTerminate={() => setFailureReason('pageFailed')}
      allowsBackForwardNavigationGestures
      startInLoadingState
      renderLoading={() => (
        <View style={styles.loading}>
          <ActivityIndicator color={colors.accent} aria-label={translate('common.loading')} />
        </View>
      )}
    />
  );
}

const createStyles = ({ colors }) => ({
  loading: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.background },
});
