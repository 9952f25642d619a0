import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayContext } from './overlayContext.js';
import { ToastLayer } from './Toast.js';

/** Draws the open Sheet and the current toast above `children`, which an open sheet hides from screen readers. */
export function OverlayProvider({ children }) {
  const [sheet, setSheet] = useState(null);
  const [toast, setToast] = useState(null);
  const controls = useMemo(() => ({ setSheet, showToast: setToast }), []);
  const dismissToast = useCallback(() => setToast(null), []);
  return (
    <OverlayContext value={controls}>
      <View style={styles.container}>
        {/* If this view could be flattened, a change of aria-hidden would reparent the native navigator. */}
        <View collapsable={false} aria-hidden={sheet !== null} style={styles.container}>
          {children}
        </View>
        {sheet}
        <ToastLayer toast={toast} onDismiss={dismissToast} />
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
