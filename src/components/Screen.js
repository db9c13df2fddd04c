import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useCallback, useContext, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../theme/index.js';
import { OfflineBanner } from './OfflineBanner.js';
import { ScrollIntoViewContext } from './ScrollIntoViewContext.js';

// Room for the error or counter under the focused input.
const FOCUSED_INPUT_MARGIN = 56;

function ScrollingContent({ footerHeight, contentStyle, children }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const scrollIntoView = useCallback(
    (view) =>
      view.measureLayout(contentRef.current, (_, top) =>
        scrollRef.current.scrollTo({ y: Math.max(0, top - spacing.xxl) }),
      ),
    [],
  );
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContainer}
    >
      <View ref={contentRef} collapsable={false} style={[styles.scrollContent, contentStyle]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

/**
 * The frame of every screen: safe areas, `header`, the offline banner, scrolling content and a
 * `footer` that stays above the keyboard. A screen with its own list sets `isScrollable` to false.
 * With `isFullBleed`, content starts under the status bar and places its own OfflineBanner.
 */
export function Screen({
  header,
  footer,
  savedAt,
  isScrollable = true,
  isFullBleed = false,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const safeAreaPadding = {
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {header}
      {!isFullBleed && <OfflineBanner savedAt={savedAt} />}
      {isScrollable ? (
        <ScrollingContent footerHeight={footerHeight} contentStyle={contentStyle}>
          {children}
        </ScrollingContent>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fixedContent: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    backgroundColor: colors.background,
  },
}));
