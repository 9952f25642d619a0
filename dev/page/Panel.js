import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { BrandMark } from '@daymark/mobile/src/components/BrandMark.js';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DeviceSection } from './DeviceSection.js';
import { LoginsSection } from './LoginsSection.js';
import { NotificationsSection } from './NotificationsSection.js';

/** The controls for everything outside the app: the phone, the network and the server. */
export function Panel({ controls, textScale, onTextScaleChange }) {
  return (
    <ScrollView
      role="complementary"
      aria-label="Development panel"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>
        <BrandMark size={44} />
        <View>
          <AppText variant="heading">Development panel</AppText>
          <AppText variant="caption">Simulates everything outside the app</AppText>
        </View>
      </View>
      <LoginsSection />
      <NotificationsSection controls={controls} />
      <DeviceSection controls={controls} textScale={textScale} onTextScaleChange={onTextScaleChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, alignSelf: 'stretch', width: 380 },
  content: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingVertical: 20, paddingRight: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
});
