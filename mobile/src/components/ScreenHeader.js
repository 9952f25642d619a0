import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { translate } from '../i18n/index.js';
import { MIN_TOUCH_SIZE } from '../theme/layout.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

/** With `onBack`, a compact bar with a centered title; without it, the large title of a tab's first screen. */
export function ScreenHeader({ title, subtitle, onBack, action }) {
  const textStyle = onBack && styles.centeredText;
  return (
    <View style={[styles.header, onBack ? styles.compactHeader : styles.largeHeader]}>
      {onBack && <IconButton icon={ArrowLeft} label={translate('common.back')} onPress={() => onBack()} />}
      <View style={styles.texts}>
        <AppText variant={onBack ? 'heading' : 'title'} headingLevel={1} numberOfLines={2} style={textStyle}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="subtitle" style={textStyle}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={onBack && styles.actionSlot}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  // The negative margin aligns the icons, not their touch targets, with the content's edges.
  compactHeader: { marginHorizontal: -10, marginBottom: -4, paddingTop: 6 },
  largeHeader: { paddingTop: 14 },
  texts: { flex: 1, gap: 1 },
  centeredText: { textAlign: 'center' },
  actionSlot: { minWidth: MIN_TOUCH_SIZE },
});
