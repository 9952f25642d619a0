import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, CONTENT_COLUMN } from '../theme/layout.js';
import { useStyles } from '../theme/ThemeProvider.js';
import { ScreenHeader } from './ScreenHeader.js';
import { useScrollProps } from './useScrollProps.js';

/**
 * The frame of a screen: safe areas, a fixed header and `toolbar`, and scrolling content that a pull refreshes through
 * `query`. Set `hasBottomInset` when no tab bar is below. With `isScrollable` false, `children` fill the remaining
 * space; a virtualized list takes its props from `useScrollProps`.
 */
export function Screen({
  toolbar,
  query,
  hasBottomInset = false,
  isScrollable = true,
  contentStyle,
  children,
  ...headerProps
}) {
  const styles = useStyles(createStyles);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const scrollProps = useScrollProps(query);
  const insetStyle = { paddingTop: top, paddingRight: right, paddingLeft: left };
  const bottomInsetStyle = hasBottomInset && { paddingBottom: bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, insetStyle]}>
      {headerProps.title || headerProps.onBack ? (
        <View style={styles.header}>
          <ScreenHeader {...headerProps} />
          {toolbar}
        </View>
      ) : null}
      {isScrollable ? (
        <ScrollView {...scrollProps}>
          <View style={[styles.scrollContent, bottomInsetStyle, contentStyle]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, bottomInsetStyle, contentStyle]}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { ...CONTENT_COLUMN, gap: CARD_GAP, paddingBottom: CARD_GAP },
  scrollContent: { flexGrow: 1, gap: CARD_GAP },
  fixedContent: { flex: 1 },
});
