import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList } from 'react-native';
import { useScrollProps } from './useScrollProps.js';

/** A FlatList that fills a Screen. A pull refreshes `query`, and a new `key` or a tap on its tab returns to the top. */
export function ScreenList({ query, data = [], ...listProps }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  // A FlatList that was mounted empty ignores scrolling until a low-priority update has run, which a browser can defer
  // for seconds. The key mounts it again with its first items.
  return (
    <FlatList
      key={data.length > 0}
      ref={listRef}
      {...useScrollProps(query)}
      data={data}
      windowSize={7}
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
