import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_CHROME_FONT_SCALE, radii, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { SheetLayer } from './SheetHost.js';
import { SheetScrollView } from './SheetScrollView.js';

const TALL_SNAP_POINTS = ['100%'];
// Only a vertical drag moves the sheet, which leaves horizontal drags to sliders inside it.
const DRAG_THRESHOLDS = [-8, 8];

export const IsInSheetContext = createContext(false);

function Backdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

function useAndroidBackButton(isEnabled, onPress) {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/**
 * A modal bottom sheet as high as its content. With `isTall` it fills the screen, and `header` and
 * `footer` stay fixed while the content scrolls. Children render in a portal at the navigation
 * root, so they cannot read a context that a screen provides.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  header,
  footer,
  isTall = false,
  isContentDraggable = true,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  useAndroidBackButton(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current.present();
    } else if (isPresentedRef.current) {
      modalRef.current.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  // onDismiss also follows a programmatic dismissal, by when the owner may show another sheet.
  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  const topSection = (
    <View style={styles.top}>
      <View style={styles.titleRow}>
        <AppText
          variant="heading"
          role="heading"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      {header}
    </View>
  );
  const bottomSection = (
    <View style={[styles.bottom, { paddingBottom: insets.bottom + spacing.sm }]}>{footer}</View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      activeOffsetY={DRAG_THRESHOLDS}
      failOffsetX={DRAG_THRESHOLDS}
      enableContentPanningGesture={isContentDraggable}
      keyboardBlurBehavior="restore"
      containerComponent={SheetLayer}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value>
        <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={styles.dialog}>
          {isTall && topSection}
          <SheetScrollView>
            {!isTall && topSection}
            <View style={styles.content}>{children}</View>
            {!isTall && bottomSection}
          </SheetScrollView>
          {isTall && bottomSection}
        </View>
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { borderRadius: radii.card, backgroundColor: colors.background },
  handle: { width: 40, backgroundColor: colors.inputBorder },
  dialog: { flex: 1 },
  top: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
  content: { gap: 10, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  bottom: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
}));
