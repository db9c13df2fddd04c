import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const COLORS_BY_VARIANT = {
  primary: { background: 'accent', content: 'onAccent' },
  secondary: { background: 'tint', content: 'accent' },
  text: { content: 'accent' },
  danger: { background: 'danger', content: 'onDanger' },
  dangerSecondary: { background: 'dangerBackground', content: 'danger' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, content } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        (isCompact || variant === 'text') && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} color={content} />}
        <AppText variant="rowTitle" color={content} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
