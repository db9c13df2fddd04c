import { PROPOSAL_COVER_ART_NAMES } from '@hidamari/functions/domain/communityCovers.js';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Art, Field, Icon, Touchable } from '../../../components/index.js';
import { createThemedStyles, GRADIENTS, radii, sizes, spacing } from '../../../theme/index.js';

// Each count divides its number of options, so that every row is full.
const WIDE_COLUMN_COUNTS = { colour: 6, picture: 6 };
const NARROW_COLUMN_COUNTS = { colour: 3, picture: 4 };

function CoverOption({ label, isSelected, onPress, columnCount, children }) {
  const styles = useStyles();
  // Rounded down, or a rounding error could wrap the last column.
  const width = `${Math.floor(1000 / columnCount) / 10}%`;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { width }, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

/** Edits a cover, `{ art, gradientIndex }`. */
export function CoverPicker({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isNarrow, setIsNarrow] = useState(false);
  const columnCounts = isNarrow ? NARROW_COLUMN_COUNTS : WIDE_COLUMN_COUNTS;
  const handleLayout = ({ nativeEvent }) =>
    setIsNarrow(nativeEvent.layout.width < WIDE_COLUMN_COUNTS.picture * sizes.touchTarget);

  return (
    <View style={styles.picker} onLayout={handleLayout}>
      <Field label={t('communities.cover.colour')}>
        <View role="radiogroup" aria-label={t('communities.cover.colour')} style={styles.grid}>
          {GRADIENTS.map((gradientColors, gradientIndex) => (
            <CoverOption
              key={gradientColors[0]}
              label={t(`communities.cover.colours.${gradientIndex}`)}
              columnCount={columnCounts.colour}
              isSelected={gradientIndex === value.gradientIndex}
              onPress={() => onChange({ ...value, gradientIndex })}
            >
              <LinearGradient colors={gradientColors} style={styles.swatch}>
                {gradientIndex === value.gradientIndex && (
                  <Icon name="checkmark" color="onGradient" />
                )}
              </LinearGradient>
            </CoverOption>
          ))}
        </View>
      </Field>
      <Field label={t('communities.cover.picture')}>
        <View role="radiogroup" aria-label={t('communities.cover.picture')} style={styles.grid}>
          {PROPOSAL_COVER_ART_NAMES.map((art) => (
            <CoverOption
              key={art}
              label={t(`communities.cover.pictures.${art}`)}
              columnCount={columnCounts.picture}
              isSelected={art === value.art}
              onPress={() => onChange({ ...value, art })}
            >
              <Art name={art} size={32} />
            </CoverOption>
          ))}
        </View>
      </Field>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { gap: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
}));
