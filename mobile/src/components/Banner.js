import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/layout.js';
import { useStyles, useTheme } from '../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';
import { useAnnouncement } from './useAnnouncement.js';

export function Banner({ message, detail, tone = 'neutral', icon: Icon = Info, actionLabel, onAction, style }) {
  const { foreground, background } = useTheme().tones[tone];
  const styles = useStyles(createStyles);
  useAnnouncement(tone === 'negative' ? message : null);
  return (
    <View
      role={tone === 'negative' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: background }, style]}
    >
      <View style={styles.content}>
        <Icon size={18} color={foreground} />
        <View style={styles.texts}>
          <AppText variant={detail ? 'label' : 'caption'} color="textPrimary">
            {message}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="textBody">
              {detail}
            </AppText>
          ) : null}
        </View>
      </View>
      {onAction && (
        <Touchable style={styles.action} onPress={() => onAction()}>
          <AppText variant="label" style={{ color: foreground }}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const createStyles = ({ radii, fontScale }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170 * fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  action: { alignItems: 'center', justifyContent: 'center' },
});
