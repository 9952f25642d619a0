import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { BrandMark } from '@daymark/mobile/src/components/BrandMark.js';
import { IconButton } from '@daymark/mobile/src/components/IconButton.js';
import { Touchable } from '@daymark/mobile/src/components/Touchable.js';
import { useStyles } from '@daymark/mobile/src/theme/ThemeProvider.js';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useObservable } from './useObservable.js';

/** Draws the newest notification as the operating system would. It stays until it is tapped or dismissed. */
export function NotificationBanner({ push: { state, tapNotification, dismissNotification } }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { presented } = useObservable(state);
  if (presented.length === 0) return null;
  const { identifier, content } = presented.at(-1);
  return (
    <View role="region" aria-label="System notification" style={[styles.container, { top: top + 8 }]}>
      <View key={identifier} style={[styles.banner, animations.slideIn]}>
        <Touchable style={styles.content} onPress={() => tapNotification()}>
          <BrandMark size={42} />
          <View style={styles.texts}>
            <AppText variant="footnote">
              Daymark · {presented.length > 1 ? `${presented.length} notifications` : 'now'}
            </AppText>
            <AppText variant="subheading" numberOfLines={1}>
              {content.title}
            </AppText>
            <AppText numberOfLines={2}>{content.body}</AppText>
          </View>
        </Touchable>
        <IconButton
          icon={X}
          color="textSecondary"
          label="Dismiss notification"
          onPress={() => dismissNotification(identifier)}
        />
      </View>
    </View>
  );
}

const animations = StyleSheet.create({
  slideIn: {
    animationKeyframes: [{ from: { transform: 'translateY(-180%)' }, to: { transform: 'translateY(0)' } }],
    animationDuration: '280ms',
    animationTimingFunction: 'ease-out',
  },
});

const createStyles = ({ colors, radii }) => ({
  container: { position: 'absolute', left: 10, right: 10, alignItems: 'center', pointerEvents: 'none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 420,
    paddingRight: 6,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: `0 10px 28px -6px ${colors.scrim}`,
    pointerEvents: 'auto',
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12, paddingLeft: 14 },
  texts: { flex: 1 },
});
