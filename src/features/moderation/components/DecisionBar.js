import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, Touchable } from '../../../components/index.js';
import { COLORS_BY_TONE } from '../../../components/tones.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { MAX_CHROME_FONT_SCALE, radii, sizes, spacing, useTheme } from '../../../theme/index.js';
import { ACTION_APPEARANCES } from '../moderatorActions.js';

const MAX_FULL_BUTTON_COUNT = 2;
const ICON_SIZE = 20;

function StackedButton({ icon, tone, label, isBusy, ...touchableProps }) {
  const { colors } = useTheme();
  const { background, icon: color } = COLORS_BY_TONE[tone];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      style={[styles.stackedButton, { backgroundColor: colors[background] }]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={color} />
      )}
      <AppText
        variant="captionStrong"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** The footer of a queue item: one button for each of `decisions`, the favourable one last. */
export function DecisionBar({ decisions, pendingActionName, onDecide }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isStacked = decisions.length > MAX_FULL_BUTTON_COUNT;
  return (
    <View style={[styles.bar, isStacked && styles.stackedBar]}>
      {decisions.map((action, index) => {
        const buttonProps = {
          label: t(`moderation.actions.${action.name}.label`),
          isBusy: action.name === pendingActionName,
          isDisabled: !isOnline,
          onPress: () => onDecide(action),
        };
        return isStacked ? (
          <StackedButton key={action.name} {...ACTION_APPEARANCES[action.name]} {...buttonProps} />
        ) : (
          <Button
            key={action.name}
            variant={index === decisions.length - 1 ? 'primary' : 'secondary'}
            style={styles.button}
            {...buttonProps}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
    paddingBottom: spacing.sm,
  },
  stackedBar: { gap: 6 },
  button: { flex: 1 },
  stackedButton: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  spinner: { height: ICON_SIZE },
});
