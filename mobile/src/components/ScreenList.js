import { FlatList } from 'react-native';
import { useScrollProps } from './useScrollProps.js';

/** A FlatList that fills a Screen. A pull refreshes `query`, and a new `key` returns to the top. */
export function ScreenList({ query, data = [], ...listProps }) {
  // A FlatList that was mounted empty ignores scrolling until a low-priority update has run, which a browser can defer
  // for seconds. The key mounts it again with its first items.
  return (
    <FlatList
      key={data.length > 0}
      {...useScrollProps(query)}
      data={data}
      windowSize={7}
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
