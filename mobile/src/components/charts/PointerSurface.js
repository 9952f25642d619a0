import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const DRAG_THRESHOLD = 6;
// A finger covers part of the chart, so the position is kept for a moment after it lifts.
const RELEASE_DELAY_MS = 3000;

/**
 * Calls `onChange(x)` with the position of a finger or a hovering mouse, and `onChange(null)` when it has left. A
 * vertical drag still scrolls the enclosing scroll view; a horizontal drag locks it.
 */
export function PointerSurface({ onChange }) {
  const touchStart = useRef(null);
  const releaseTimer = useRef(null);
  useEffect(() => () => clearTimeout(releaseTimer.current), []);

  function reportPosition(x) {
    clearTimeout(releaseTimer.current);
    onChange(x);
  }

  function handleTouchStart({ nativeEvent: { pageX, pageY, locationX } }) {
    touchStart.current = { pageX, pageY, locationX };
    reportPosition(locationX);
  }

  function isHorizontalDrag({ nativeEvent: { pageX, pageY } }) {
    const start = touchStart.current;
    return start !== null && Math.abs(pageX - start.pageX) > Math.max(DRAG_THRESHOLD, Math.abs(pageY - start.pageY));
  }

  const responderHandlers = {
    // On Android, locationX is wrong once the finger is outside the view.
    onResponderMove: ({ nativeEvent }) =>
      reportPosition(touchStart.current.locationX + nativeEvent.pageX - touchStart.current.pageX),
    onResponderRelease: () => {
      releaseTimer.current = setTimeout(() => onChange(null), RELEASE_DELAY_MS);
    },
    onResponderTerminate: () => reportPosition(null),
  };

  // The inner view takes every touch and yields to scrolling. The outer view takes over a horizontal drag, and blocks
  // native scrolling by returning true from onResponderGrant.
  return (
    <View
      style={styles.surface}
      onMoveShouldSetResponder={isHorizontalDrag}
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      {...responderHandlers}
    >
      <View
        style={styles.surface}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouchStart}
        onPointerMove={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && reportPosition(nativeEvent.offsetX)}
        onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && reportPosition(null)}
        {...responderHandlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, touchAction: 'pan-y', userSelect: 'none' },
});
