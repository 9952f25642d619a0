import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSyncExternalStore } from 'react';
import { translate } from '../i18n/index.js';
import { formatTimestamp } from '../i18n/timestampFormats.js';
import { Banner } from './Banner.js';

const STALE_AGE_MS = 24 * 60 * 60 * 1000;
const AGE_CHECK_INTERVAL_MS = 60_000;
const BANNER_KINDS = {
  offline: { icon: WifiOff, tone: 'warning', actionKey: 'common.retry' },
  server: { icon: TriangleAlert, tone: 'negative', actionKey: 'common.retry' },
  stale: { icon: Clock, tone: 'warning', actionKey: 'common.refresh' },
};

function subscribeToClock(listener) {
  const timer = setInterval(listener, AGE_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** States why the data of `query` may be out of date. Renders nothing when the data is current or absent. */
export function QueryBanner({ query, style }) {
  const { data, errorKind, fetchedAt, refresh } = query;
  const isStale = useSyncExternalStore(subscribeToClock, () => Date.now() - new Date(fetchedAt) > STALE_AGE_MS);
  const kind = errorKind ?? (isStale ? 'stale' : null);
  if (!data || !BANNER_KINDS[kind]) return null;

  const { icon, tone, actionKey } = BANNER_KINDS[kind];
  return (
    <Banner
      icon={icon}
      tone={tone}
      message={translate(`common.banners.${kind}`, { time: formatTimestamp(fetchedAt) })}
      detail={isStale ? translate('common.banners.staleDetail') : null}
      actionLabel={translate(actionKey)}
      onAction={refresh}
      style={style}
    />
  );
}
