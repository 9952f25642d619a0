import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';

const MIN_ICON_SIZE = 15;

export function IconTile({ icon: Icon, tone = 'accent', size = 40, style }) {
  const { foreground, background } = useTheme().tones[tone];
  const tileStyle = { width: size, height: size, borderRadius: size * 0.32, backgroundColor: background };
  return (
    <View style={[styles.tile, tileStyle, style]}>
      <Icon size={Math.max(MIN_ICON_SIZE, size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
