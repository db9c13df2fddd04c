import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Tag, Touchable } from '../../../components/index.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import {
  createThemedStyles,
  MAX_CHROME_FONT_SCALE,
  radii,
  shadows,
  spacing,
} from '../../../theme/index.js';

export function PlanOption({ plan, isSelected, ...touchableProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatYen, joinDetails } = useFormatters();
  const title = t('membership.months', { count: plan.monthCount });
  const price = formatYen(plan.priceYen);
  const monthlyPrice = t('membership.monthlyPrice', { price: formatYen(plan.monthlyPriceYen) });
  const saving = plan.savingPercent > 0 && t('membership.saving', { percent: plan.savingPercent });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinDetails([title, price, monthlyPrice, saving])}
      style={[styles.option, isSelected && styles.selected]}
      {...touchableProps}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {monthlyPrice}
        </AppText>
      </View>
      <View style={styles.prices}>
        {saving && <Tag label={saving} style={styles.saving} />}
        <AppText variant="header" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {price}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  selected: { borderColor: colors.accent },
  texts: { maxWidth: '50%', gap: 2 },
  prices: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  saving: { paddingHorizontal: 10, paddingVertical: spacing.xs },
}));
