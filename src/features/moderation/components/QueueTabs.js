import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '../../../components/index.js';
import { formatNumber } from '../../../locales/formatNumber.js';
import { createThemedStyles, MAX_CHROME_FONT_SCALE, radii, spacing } from '../../../theme/index.js';
import { QUEUE_DEFINITIONS } from '../queueDefinitions.js';

const UNKNOWN_COUNT = '–';
const TRACK_PADDING = 3;

/** `counts` is the response of getModerationCounts, or undefined while it loads. */
export function QueueTabs({ counts, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {Object.entries(QUEUE_DEFINITIONS).map(([queueName, { countField }]) => {
        const isSelected = queueName === value;
        const count = counts?.[countField];
        const label = t(`moderation.queues.${queueName}.tab`);
        const countColor = count > 0 ? 'text' : 'textMuted';
        return (
          <Touchable
            key={queueName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            aria-valuetext={counts && t('moderation.queue.waitingCount', { count })}
            onPress={() => onChange(queueName)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="rowTitle"
              color={isSelected ? 'onAccent' : countColor}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {counts ? formatNumber(count) : UNKNOWN_COUNT}
            </AppText>
            <AppText
              variant="micro"
              color={isSelected ? 'onAccent' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    padding: TRACK_PADDING,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
    paddingBottom: 6,
    borderRadius: radii.card - spacing.xs,
  },
  selected: { backgroundColor: colors.accent },
  label: { fontSize: 12, lineHeight: 15 },
}));
