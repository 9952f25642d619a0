import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/layout.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { AppText } from './AppText.js';

export function Badge({ label, tone = 'neutral', icon: Icon, style }) {
  const { tones, isLargeText } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {Icon && <Icon size={isLargeText ? 16 : 12} strokeWidth={2.5} color={foreground} />}
      <AppText variant="badge" isNumeric style={{ color: foreground }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
