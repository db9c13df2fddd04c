import { useTranslation } from 'react-i18next';
import { AppText, Art, Icon, Touchable } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { createThemedStyles, MAX_CHROME_FONT_SCALE, spacing } from '../../../theme/index.js';
import { useTileStyles } from './tileStyles.js';

/** A free slot. Every one of them adds the next photo. */
export function EmptyTile({ slotIndex, onPress }) {
  const { t } = useTranslation();
  const tileStyles = useTileStyles();
  const styles = useStyles();
  const isMain = slotIndex === 0;
  return (
    <Touchable
      label={isMain ? t('photos.addMain') : t('photos.addTile', { position: slotIndex + 1 })}
      isDisabled={!useIsOnline()}
      onPress={onPress}
      style={[tileStyles.tile, styles.empty, isMain && styles.main]}
    >
      {isMain ? (
        <>
          <Art name="camera" size={64} />
          <AppText
            variant="rowTitle"
            color="accent"
            isCentered
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {t('photos.addMain')}
          </AppText>
        </>
      ) : (
        <Icon name="add" size={28} color="accent" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  empty: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.inputBorder },
  main: { padding: spacing.md, borderColor: colors.accent, backgroundColor: colors.tint },
}));
