import { Animated, View } from 'react-native';
import { useStyles } from '../theme/ThemeProvider.js';
import { IconRow } from './IconRow.js';
import { useEasedValue } from './useEasedValue.js';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it is one large touch target and one stop for a screen reader. */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  const translateX = useEasedValue(value ? THUMB_TRAVEL : 0);
  return (
    <IconRow
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
      accessory={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = ({ colors, radii }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.chartPrior },
  activeTrack: { backgroundColor: colors.accentFill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.switchThumb },
});
