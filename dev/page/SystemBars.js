import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { PALETTES } from '@daymark/mobile/src/theme/palettes.js';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { StyleSheet, View } from 'react-native';
import { useObservable } from './useObservable.js';

/** Draws the status bar, the camera cutout and the home indicator in the safe-area insets. */
export function SystemBars({ controls }) {
  const { scheme } = useObservable(controls.appearance.state);
  const NetworkIcon = useObservable(controls.network.state).isOffline ? Plane : Wifi;
  const color = PALETTES[scheme ?? 'dark'].textPrimary;
  return (
    <View aria-hidden style={styles.layer}>
      <View style={styles.statusBar}>
        <View style={styles.statusGroup}>
          <AppText variant="subheading" style={{ color }}>
            9:41
          </AppText>
        </View>
        <View style={styles.cutout} />
        <View style={styles.statusGroup}>
          <NetworkIcon size={17} strokeWidth={2.5} color={color} />
          <BatteryFull size={24} color={color} />
        </View>
      </View>
      <View style={[styles.homeIndicator, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'space-between', pointerEvents: 'none' },
  statusBar: { flexDirection: 'row', marginTop: 11 },
  statusGroup: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  cutout: { width: 116, height: 32, borderRadius: 16, backgroundColor: 'black' },
  homeIndicator: { alignSelf: 'center', width: 134, height: 5, marginBottom: 8, borderRadius: 3 },
});
