import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { useTheme } from '../../../theme/ThemeProvider.js';

const ARROWS = { up: ArrowUp, down: ArrowDown };

export const DIRECTION_COLORS = { up: 'positive', down: 'negative', flat: 'textSecondary' };

/** `amount` is `{ text, direction }`, drawn with its arrow. `color` overrides the colour of the direction. */
export function SignedFigure({ amount: { text, direction }, color = DIRECTION_COLORS[direction] }) {
  const { colors, isLargeText } = useTheme();
  const Arrow = ARROWS[direction];
  return (
    <View style={styles.figure}>
      {Arrow && <Arrow size={isLargeText ? 22 : 16} strokeWidth={2.5} color={colors[color]} />}
      <AppText variant="heading" color={color} isNumeric>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
