import X from 'lucide-react-native/icons/x';
import { useContext, useLayoutEffect } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { translate } from '../i18n/index.js';
import { useStyles } from '../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { OverlayContext } from './overlayContext.js';
import { useEasedValue } from './useEasedValue.js';
import { useHardwareBack } from './useHardwareBack.js';

function SheetLayer({ title, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const translateY = useEasedValue(0, 48);

  useHardwareBack(onClose);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.layer, { paddingTop: insets.top }]}>
      <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={() => onClose()} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
      >
        <View style={styles.header}>
          <AppText variant="heading" headingLevel={1} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} color="textSecondary" label={translate('common.close')} onPress={() => onClose()} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A modal bottom sheet. OverlayProvider mounts `children`, so they see only the contexts above that provider. */
export function Sheet({ isVisible, title, onClose, children }) {
  const { setSheet } = useContext(OverlayContext);
  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    setSheet(
      <SheetLayer title={title} onClose={onClose}>
        {children}
      </SheetLayer>,
    );
    return () => setSheet(null);
  }, [isVisible, title, onClose, children, setSheet]);
  return null;
}

const createStyles = ({ colors, radii }) => ({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 10, paddingLeft: 20, paddingRight: 8 },
  title: { flex: 1 },
  content: { gap: 16, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 24 },
});
