import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

const DRAG_THRESHOLD = 6;
// A touch that starts a scroll is terminated within this time, so it never shows a position.
const HOLD_DELAY_MS = 150;
// A finger covers part of the chart, so the position is kept for a moment after it lifts.
const RELEASE_DELAY_MS = 3000;

/**
 * Calls `onChange(x)` with the position of a finger or a hovering mouse, and `onChange(null)` when it has left. A
 * vertical drag still scrolls the enclosing scroll view.
 */
export function PointerSurface({ onChange }) {
  const touchStart = useRef(null);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function reportPosition(x) {
    clearTimeout(timer.current);
    onChange(x);
  }

  function schedulePosition(x, delayMs) {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onChange(x), delayMs);
  }

  function handleTouchStart({ nativeEvent: { pageX, pageY, locationX } }) {
    touchStart.current = { pageX, pageY, locationX };
    schedulePosition(locationX, HOLD_DELAY_MS);
  }

  // On Android, locationX is wrong once the finger is outside the view.
  const reportTouch = ({ nativeEvent }) =>
    reportPosition(touchStart.current.locationX + nativeEvent.pageX - touchStart.current.pageX);

  function isHorizontalDrag({ nativeEvent: { pageX, pageY } }) {
    const start = touchStart.current;
    return start !== null && Math.abs(pageX - start.pageX) > Math.max(DRAG_THRESHOLD, Math.abs(pageY - start.pageY));
  }

  const touchEndHandlers = {
    onResponderRelease(event) {
      reportTouch(event);
      schedulePosition(null, RELEASE_DELAY_MS);
    },
    onResponderTerminate: () => reportPosition(null),
  };

  // The inner view takes every touch and yields to scrolling. The outer view takes over a horizontal drag and keeps it.
  // Returning true from onResponderGrant keeps Android's scroll view from intercepting that drag.
  return (
    <View
      style={styles.surface}
      onMoveShouldSetResponder={isHorizontalDrag}
      onResponderGrant={() => true}
      onResponderMove={reportTouch}
      onResponderTerminationRequest={() => false}
      {...touchEndHandlers}
    >
      <View
        style={styles.surface}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouchStart}
        onPointerMove={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && reportPosition(nativeEvent.offsetX)}
        onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && reportPosition(null)}
        {...touchEndHandlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, touchAction: 'pan-y', userSelect: 'none' },
});
