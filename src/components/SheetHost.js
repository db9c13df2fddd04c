import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext(null);

/** The layer of one presented Sheet. It hides the sheets under it from VoiceOver. */
export function SheetLayer({ children }) {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return (
    <View accessibilityViewIsModal style={styles.layer}>
      {children}
    </View>
  );
}

/** Shows Sheets above `children`. A sheet is no native modal, so this hides them from TalkBack. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise the view would be flattened at 'auto', and each change would move the screens.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
