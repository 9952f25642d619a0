import { View } from 'react-native';
import { useStyles } from '../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** `variant` is `default`, `inset` or `highlighted`. `isList` leaves the vertical spacing to the rows inside. */
export function Card({ variant = 'default', isList = false, title, subtitle, style, children, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, styles[variant], isList && styles.list, style]} {...containerProps}>
      {title ? (
        <View style={styles.header}>
          <AppText variant="heading" headingLevel={2}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </View>
      ) : null}
      {children}
    </Container>
  );
}

const createStyles = ({ colors, radii }) => ({
  card: { padding: 16, borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
  default: { backgroundColor: colors.surface },
  inset: { backgroundColor: colors.surfaceInset },
  highlighted: { backgroundColor: colors.surfaceUnread, borderColor: colors.accentFill },
  list: { paddingVertical: 2 },
  header: { gap: 2, marginBottom: 12 },
});
