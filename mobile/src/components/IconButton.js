import { StyleSheet } from 'react-native';
import { RADII } from '../theme/layout.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon: Icon, label, color = 'textPrimary', isFilled = false, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon size={22} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
