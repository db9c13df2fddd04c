import { MAX_CHILD_AGE } from '@hidamari/functions/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Sheet, Touchable } from '../../../components/index.js';
import {
  createThemedStyles,
  MAX_CHROME_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../../theme/index.js';

const AGES = Array.from({ length: MAX_CHILD_AGE + 1 }, (_, age) => age);

/** Chooses one age from a grid. `onChange` receives null for "Leave blank". */
export function ChildAgeSheet({ value, onChange, ...sheetProps }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectAge(age) {
    sheetProps.onClose();
    onChange(age);
  }

  return (
    <Sheet
      isTall
      footer={
        <Button
          variant="secondary"
          label={t('profile.edit.leaveBlank')}
          onPress={() => selectAge(null)}
        />
      }
      {...sheetProps}
    >
      <View role="radiogroup" style={styles.grid}>
        {AGES.map((age) => (
          <Touchable
            key={age}
            role="radio"
            aria-checked={age === value}
            onPress={() => selectAge(age)}
            style={styles.cell}
          >
            <View style={[styles.option, age === value && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={age === value ? 'onAccent' : 'text'}
                isCentered
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {t('profile.childAge', { age })}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '20%', padding: spacing.xs },
  option: {
    minHeight: sizes.input,
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
