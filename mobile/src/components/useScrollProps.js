import { RefreshControl, StyleSheet } from 'react-native';
import { CONTENT_COLUMN } from '../theme/layout.js';
import { useTheme } from '../theme/ThemeProvider.js';

/** Returns the props of a screen's ScrollView or virtualized list. With `query`, they include pull to refresh. */
export function useScrollProps(query) {
  const { colors, scheme } = useTheme();
  return {
    contentContainerStyle: styles.content,
    indicatorStyle: scheme === 'dark' ? 'white' : 'black',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: query && (
      <RefreshControl
        refreshing={query.isRefreshing}
        onRefresh={query.refresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: 24 },
});
