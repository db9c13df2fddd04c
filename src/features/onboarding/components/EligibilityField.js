import { ELIGIBILITIES } from '@hidamari/functions/domain/enums.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArtTile, Field, OptionCard } from '../../../components/index.js';
import { useIsCompactWidth } from '../../../hooks/useIsCompactWidth.js';
import { radii, spacing } from '../../../theme/index.js';

const ART_BY_ELIGIBILITY = {
  parent: { name: 'teddy-bear', gradientIndex: 0 },
  open: { name: 'seedling', gradientIndex: 2 },
};

export function EligibilityField({ control, label }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const artSize = isCompact ? 40 : 60;
  const artStyle = { width: artSize, height: artSize, borderRadius: artSize / 4 };
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'eligibility' });
  return (
    <Field ref={ref} label={label} errorCode={error?.message} style={label && styles.labelled}>
      <View role="radiogroup" aria-label={t('onboarding.eligibility.title')} style={styles.options}>
        {ELIGIBILITIES.map((eligibility) => (
          <OptionCard
            key={eligibility}
            title={t(`onboarding.eligibility.${eligibility}`)}
            subtitle={t(`onboarding.eligibility.${eligibility}Hint`)}
            leading={
              <ArtTile
                {...ART_BY_ELIGIBILITY[eligibility]}
                size={artSize * 0.64}
                style={artStyle}
              />
            }
            isSelected={eligibility === value}
            onPress={() => onChange(eligibility)}
            style={[styles.option, isCompact && styles.compactOption]}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  labelled: { marginTop: spacing.sm },
  options: { gap: spacing.md },
  option: { padding: spacing.lg, borderRadius: radii.card },
  compactOption: { padding: spacing.md },
});
