import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { translate } from '../i18n/index.js';
import { CARD_GAP } from '../theme/layout.js';
import { EmptyState } from './EmptyState.js';

const ERROR_PROPS = {
  offline: { icon: WifiOff, tone: 'warning' },
  server: { icon: TriangleAlert, tone: 'negative' },
  notFound: { icon: Lock, tone: 'neutral' },
};

/** What a screen shows while `query` has no data: `skeleton`, `notFound`, or the error with a retry button. */
export function QueryPlaceholder({ query, skeleton, notFound }) {
  const { errorKind, isRefreshing, refresh } = query;
  if (errorKind === 'notFound' && notFound) return notFound;
  if (!errorKind || isRefreshing) {
    return (
      <View accessible role="progressbar" aria-label={translate('common.loading')} style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }
  return (
    <EmptyState
      title={translate(`common.errors.${errorKind}.title`)}
      message={translate(`common.errors.${errorKind}.message`)}
      actionLabel={translate('common.retry')}
      onAction={refresh}
      {...ERROR_PROPS[errorKind]}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: CARD_GAP },
});
