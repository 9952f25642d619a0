import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { IconTile } from './IconTile.js';
import { Touchable } from './Touchable.js';

/**
 * A list row without a surface of its own. `accessory` is drawn inside the pressable area; `trailing` is drawn beside
 * it, so `trailing` can be a separate control.
 */
export function IconRow({ icon, tone, title, subtitle, subtitleLineCount, accessory, trailing, ...contentProps }) {
  const { isLargeText } = useTheme();
  const Content = contentProps.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Content style={styles.content} {...contentProps}>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <AppText variant="subheading">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </Content>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 12 },
  texts: { flex: 1, gap: 1 },
});
