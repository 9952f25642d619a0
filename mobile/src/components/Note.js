import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useStyles, useTheme } from '../theme/ThemeProvider.js';
import { TEXT_VARIANTS } from '../theme/typography.js';
import { AppText } from './AppText.js';

/** A footnote that qualifies the figures above it. */
export function Note({ text, style }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.note, style]}>
      <View style={styles.icon}>
        <Info size={14} color={colors.textSecondary} />
      </View>
      <AppText variant="footnote" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = ({ fontScale }) => ({
  note: { flexDirection: 'row', gap: 6 },
  icon: { height: TEXT_VARIANTS.footnote.lineHeight * fontScale, justifyContent: 'center' },
  text: { flex: 1 },
});
