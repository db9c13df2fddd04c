import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { TextInput } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '../theme/index.js';
import { IsInSheetContext } from './Sheet.js';

/** A themed TextInput. Inside a Sheet it is the variant that moves the sheet above the keyboard. */
export function AppTextInput(inputProps) {
  const { colors, colorScheme } = useTheme();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
    />
  );
}
