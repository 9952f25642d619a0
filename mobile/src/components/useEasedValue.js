import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useTheme } from '../theme/ThemeProvider.js';

const DURATION_MS = 200;

/** Returns an Animated.Value that starts at `initialValue` and eases to `targetValue`, or jumps if motion is reduced. */
export function useEasedValue(targetValue, initialValue = targetValue) {
  const { isMotionReduced } = useTheme();
  const [animatedValue] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));
  useEffect(() => {
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, targetValue, isMotionReduced]);
  return animatedValue;
}
