import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompactWidth } from '../hooks/useIsCompactWidth.js';
import { MAX_CHROME_FONT_SCALE, sizes, spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

export function BackButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      {...buttonProps}
    />
  );
}

/** `leading` is the back button unless given; tab screens pass the Logo. */
export function ScreenHeader({ title, leading = <BackButton />, trailing }) {
  const isCompactWidth = useIsCompactWidth();
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText
            variant={isCompactWidth ? 'rowTitle' : 'header'}
            role="heading"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
