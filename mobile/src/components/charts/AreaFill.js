import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { buildAreaPath } from './geometry.js';

const MAX_OPACITY = 0.4;

/** The SVG area between `runs` and `baselineY`. It fades towards the baseline from above and from below. */
export function AreaFill({ runs, baselineY, height, color }) {
  const gradientId = useId();
  const baselineOffset = baselineY / height;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={height}>
          <Stop offset={0} stopColor={color} stopOpacity={MAX_OPACITY} />
          <Stop offset={baselineOffset} stopColor={color} stopOpacity={0} />
          <Stop offset={1} stopColor={color} stopOpacity={MAX_OPACITY} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(runs, baselineY)} fill={`url(#${gradientId})`} />
    </>
  );
}
