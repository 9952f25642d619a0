import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { BRAND_MARK_SHAPES, BRAND_MARK_SIZE } from '../theme/brandMark.js';
import { useStyles, useTheme } from '../theme/ThemeProvider.js';

/** The three-bar mark on its tile. It is decorative. */
export function BrandMark({ size = 112 }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const markSize = size * 0.43;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size * 0.27 }]}>
      <Svg width={markSize} height={markSize} viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}>
        {BRAND_MARK_SHAPES.map((shape) => (
          <Rect key={shape.y} fill={colors.accent} {...shape} />
        ))}
      </Svg>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.glow,
    backgroundColor: colors.accentSurface,
  },
});
