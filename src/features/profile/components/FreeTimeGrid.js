import { DAY_PERIODS, WEEKDAYS } from '@hidamari/functions/domain/enums.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Art, Card, Icon, Touchable } from '../../../components/index.js';
import {
  createThemedStyles,
  MAX_CHROME_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../../theme/index.js';

const ART_BY_PERIOD = {
  morning: 'sunrise-over-mountains',
  afternoon: 'sun',
  evening: 'crescent-moon',
};

function GridLabel(textProps) {
  return (
    <AppText
      variant="captionStrong"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      {...textProps}
    />
  );
}

/** A checkbox for each weekday and period. `onToggle` receives a slot such as 'mon-morning'. */
export function FreeTimeGrid({ slots, onToggle }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderCell(day, period) {
    const slot = `${day}-${period}`;
    const isSelected = slots.includes(slot);
    return (
      <Touchable
        key={slot}
        role="checkbox"
        aria-checked={isSelected}
        label={t('profile.freeTime.slot', {
          day: t(`profile.freeTime.days.${day}`),
          period: t(`profile.freeTime.periods.${period}`, { count: 1 }),
        })}
        onPress={() => onToggle(slot)}
        style={[styles.cell, isSelected && styles.selected]}
      >
        <Icon
          name={isSelected ? 'checkmark' : 'add'}
          size={isSelected ? 22 : 18}
          color={isSelected ? 'onAccent' : 'inputBorder'}
        />
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={styles.dayColumn} />
        {DAY_PERIODS.map((period) => (
          <View key={period} style={styles.columnHeader}>
            <Art name={ART_BY_PERIOD[period]} size={24} />
            <GridLabel color="textMuted">{t(`profile.freeTime.columns.${period}`)}</GridLabel>
          </View>
        ))}
      </View>
      {WEEKDAYS.map((day) => (
        <View key={day} style={styles.row}>
          <GridLabel aria-hidden style={styles.dayColumn}>
            {t(`profile.freeTime.shortDays.${day}`)}
          </GridLabel>
          {DAY_PERIODS.map((period) => renderCell(day, period))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, paddingHorizontal: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dayColumn: { width: 38, textAlign: 'center' },
  columnHeader: { flex: 1, alignItems: 'center', gap: spacing.xs },
  cell: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
}));
