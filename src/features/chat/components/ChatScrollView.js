import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Lifts its content with the keyboard, by the same distance as the composer under it. */
export function ChatScrollView(scrollViewProps) {
  return (
    <KeyboardChatScrollView
      // iOS's own inset adjustments would conflict with those of KeyboardChatScrollView.
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      offset={useSafeAreaInsets().bottom}
      {...scrollViewProps}
    />
  );
}
