import { View } from 'react-native';
import { useStyles } from '../../../theme/ThemeProvider.js';

const toPercentage = (fraction) => `${(100 * fraction).toFixed(2)}%`;

/** A bar that starts at `zero` and extends by the signed `length`. Both are fractions of the track's width. */
export function SignedBar({ zero, length, color }) {
  const styles = useStyles(createStyles);
  const anchorStyle = length < 0 ? { right: toPercentage(1 - zero) } : { left: toPercentage(zero) };
  return (
    <View style={styles.track}>
      {length !== 0 && (
        <View
          style={[
            styles.bar,
            length < 0 ? styles.negativeBar : styles.positiveBar,
            anchorStyle,
            { width: toPercentage(Math.abs(length)), backgroundColor: color },
          ]}
        />
      )}
      <View style={[styles.zeroMark, { left: toPercentage(zero) }]} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  track: { height: 8, marginVertical: 3, borderRadius: 4, backgroundColor: colors.surfaceInset },
  bar: { position: 'absolute', height: 8, minWidth: 2 },
  positiveBar: { borderTopRightRadius: 4, borderBottomRightRadius: 4 },
  negativeBar: { borderTopLeftRadius: 4, borderBottomLeftRadius: 4 },
  zeroMark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 1,
    marginLeft: -0.5,
    backgroundColor: colors.textSecondary,
  },
});
