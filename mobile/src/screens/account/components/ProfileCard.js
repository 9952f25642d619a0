import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { selectUser } from '../../../redux/session/selectors.js';
import { useStyles } from '../../../theme/ThemeProvider.js';

/** Returns the first code point of the first and the last word of `displayName`. */
function getInitials(displayName) {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function ProfileCard() {
  const styles = useStyles(createStyles);
  const { displayName, email } = useSelector(selectUser);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="heading" color="accent">
          {getInitials(displayName)}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{displayName}</AppText>
        <AppText color="textSecondary">{email}</AppText>
      </View>
    </Card>
  );
}

const createStyles = ({ colors, radii, fontScale, isLargeText }) => ({
  card: isLargeText ? { gap: 12 } : { flexDirection: 'row', alignItems: 'center', gap: 14 },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36 + 24 * fontScale,
    aspectRatio: 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accentFill,
    backgroundColor: colors.accentSurface,
  },
  texts: { flexShrink: 1 },
});
