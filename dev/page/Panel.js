import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { BrandMark } from '@daymark/mobile/src/components/BrandMark.js';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { DeviceSection } from './DeviceSection.js';
import { LoginsSection } from './LoginsSection.js';
import { NotificationsSection } from './NotificationsSection.js';

// From this window width, two columns show every control without scrolling.
const MIN_TWO_COLUMN_WIDTH = 1200;

/** The controls for everything outside the app: the phone, the network and the server. */
export function Panel({ controls, textScale, onTextScaleChange }) {
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const columnStyle = [styles.sections, hasTwoColumns && styles.column];
  return (
    <ScrollView
      role="complementary"
      aria-label="Development panel"
      style={[styles.panel, hasTwoColumns && styles.widePanel]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>
        <BrandMark size={44} />
        <View>
          <AppText variant="heading">Development panel</AppText>
          <AppText variant="caption">Simulates everything outside the app</AppText>
        </View>
      </View>
      <View style={[styles.sections, hasTwoColumns && styles.columns]}>
        <View style={columnStyle}>
          <LoginsSection />
        </View>
        <View style={columnStyle}>
          <NotificationsSection controls={controls} />
          <DeviceSection controls={controls} textScale={textScale} onTextScaleChange={onTextScaleChange} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, alignSelf: 'stretch', width: 380 },
  widePanel: { width: 690 },
  sections: { gap: 12 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingVertical: 20, paddingRight: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
});
