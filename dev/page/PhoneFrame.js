import { useStyles } from '@daymark/mobile/src/theme/ThemeProvider.js';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { SystemBars } from './SystemBars.js';
import { SystemOverlays } from './SystemOverlays.js';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const PHONE_INSETS = { top: 50, right: 0, bottom: 28, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const BEZEL_WIDTH = 10;
const SCREEN_RADIUS = 46;
const PAGE_MARGIN = 16;

/** Gives `children` a phone's size and safe areas if `isFramed`, and otherwise the whole window. */
export function PhoneFrame({ isFramed, controls, children }) {
  const styles = useStyles(createStyles);
  const windowSize = useWindowDimensions();
  const width = isFramed ? PHONE_WIDTH : windowSize.width;
  const height = isFramed
    ? Math.min(PHONE_HEIGHT, windowSize.height - 2 * (PAGE_MARGIN + BEZEL_WIDTH))
    : windowSize.height;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <View style={isFramed && styles.bezel}>
      <View role="main" style={[styles.screen, { width, height }, isFramed && styles.framedScreen]}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={isFramed ? PHONE_INSETS : NO_INSETS}>
            {children}
            <SystemOverlays controls={controls} />
            {isFramed && <SystemBars controls={controls} />}
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  bezel: {
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: 'black',
    boxShadow: `0 0 0 1px ${colors.chartPrior}, 0 0 0 4px ${colors.border}, 0 0 160px ${colors.accentSurface}`,
  },
  screen: { overflow: 'clip' },
  framedScreen: { borderRadius: SCREEN_RADIUS },
});
