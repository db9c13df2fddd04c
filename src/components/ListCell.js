import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after the list has shrunk and its
 * cell is gone, and FlashList then throws (https://github.com/Shopify/flash-list/issues/2291).
 */
export function ListCell({ index, onLayout, ...viewProps }) {
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return <View {...viewProps} onLayout={(event) => isMountedRef.current && onLayout(event)} />;
}
