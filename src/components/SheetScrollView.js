import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { TextInput, View } from 'react-native';

// Room for the counter under the focused input.
const FOCUSED_INPUT_MARGIN = 32;

/** The scrolling part of a Sheet. The keyboard shrinks it, and iOS leaves the offset as it was. */
export function SheetScrollView({ children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  function revealFocusedInput({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(0, top + height + FOCUSED_INPUT_MARGIN - layout.height);
        scrollRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
