import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { createThemedStyles, MAX_CHROME_FONT_SCALE, radii, spacing } from '../../../theme/index.js';

export function StepProgress({ stepNumber, stepCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      accessible
      aria-label={t('onboarding.progress', { stepNumber, stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
      style={styles.progress}
    >
      {Array.from({ length: stepCount }, (_, stepIndex) => (
        <View key={stepIndex} style={[styles.segment, stepIndex < stepNumber && styles.reached]} />
      ))}
      <AppText
        variant="captionStrong"
        color="textMuted"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.count}
      >
        {`${stepNumber} / ${stepCount}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  segment: { flex: 1, height: 5, borderRadius: radii.round, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
  count: { marginLeft: spacing.sm },
}));
