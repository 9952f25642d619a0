import { LinearGradient } from 'expo-linear-gradient';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { MAX_CONTENT_WIDTH, RADII } from '../theme/layout.js';
import { useTheme } from '../theme/ThemeProvider.js';

const ShimmerPlaceholder = createShimmerPlaceholder(LinearGradient);

/** A block that stands for content while it loads. */
export function Shimmer({ height, width = '100%', radius = RADII.card, style }) {
  const { colors, isMotionReduced } = useTheme();
  return (
    <ShimmerPlaceholder
      // This prop is the distance that the highlight travels; `style` sets the size of the block.
      width={MAX_CONTENT_WIDTH}
      duration={1400}
      isInteraction={false}
      stopAutoRun={isMotionReduced}
      location={[0.35, 0.5, 0.65]}
      shimmerColors={[colors.shimmerBase, colors.shimmerHighlight, colors.shimmerBase]}
      style={[{ width, height, borderRadius: radius }, style]}
    />
  );
}
