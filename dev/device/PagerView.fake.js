import { Children, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

/** react-native-pager-view's props and ref methods on a paging ScrollView. */
export function FakePagerView({
  ref,
  initialPage = 0,
  scrollEnabled = true,
  onPageSelected,
  children,
  ...viewProps
}) {
  const scrollViewRef = useRef(null);
  const pageIndexRef = useRef(initialPage);
  const [pageSize, setPageSize] = useState(null);

  function selectPage(position) {
    if (position === pageIndexRef.current) return;
    pageIndexRef.current = position;
    onPageSelected?.({ nativeEvent: { position } });
  }

  function scrollToPage(position) {
    scrollViewRef.current.scrollTo({ x: position * (pageSize?.width ?? 0), animated: false });
    selectPage(position);
  }

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another measures 0 in a browser.
    if (layout.width > 0) setPageSize({ width: layout.width, height: layout.height });
  }

  function handleScroll({ nativeEvent: { contentOffset } }) {
    if (pageSize) selectPage(Math.round(contentOffset.x / pageSize.width));
  }

  useImperativeHandle(ref, () => ({
    setPage: scrollToPage,
    setPageWithoutAnimation: scrollToPage,
  }));

  useEffect(() => {
    if (!pageSize) return;
    scrollViewRef.current.scrollTo({ x: pageIndexRef.current * pageSize.width, animated: false });
  }, [pageSize]);

  return (
    <View {...viewProps} onLayout={handleLayout}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        scrollEnabled={scrollEnabled}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        style={StyleSheet.absoluteFill}
      >
        {Children.map(children, (page) => (
          <View style={pageSize}>{page}</View>
        ))}
      </ScrollView>
    </View>
  );
}
