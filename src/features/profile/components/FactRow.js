import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '../../../components/index.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { createThemedStyles, spacing } from '../../../theme/index.js';

const BLANK_VALUE = '—';

/**
 * One labelled value in a Card. A null `value` shows a dash, `lockedReason` replaces a withheld
 * value, and `isParagraph` sets long text under its label. Large text is always stacked.
 */
export function FactRow({ label, value, lockedReason, isParagraph = false }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText || (isParagraph && Boolean(value));
  const spokenValue = lockedReason ?? value ?? t('profile.detail.notAnswered');
  return (
    <View
      accessible
      aria-label={`${label}: ${spokenValue}`}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <AppText color="textMuted" style={styles.label}>
        {label}
      </AppText>
      {lockedReason ? (
        <View style={styles.locked}>
          <Icon name="lock-closed" size={14} color="accent" />
          <AppText variant="caption" color="textMuted" style={styles.label}>
            {lockedReason}
          </AppText>
        </View>
      ) : (
        <AppText variant={isStacked ? 'body' : 'bodyStrong'} style={!isStacked && styles.value}>
          {value ?? BLANK_VALUE}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingVertical: 11,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.xs },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, textAlign: 'right' },
  locked: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
