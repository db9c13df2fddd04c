import { View } from 'react-native';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { useRowStyles } from './rowStyles.js';
import { Touchable } from './Touchable.js';

/** A row card. A pressable row shows a chevron unless `trailing` is given (null shows nothing). */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useRowStyles();
  const Container = onPress ? Touchable : View;
  const containerProps = onPress && { label: title, accessibilityHint: subtitle, onPress };
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />;
  return (
    <Container style={[styles.frame, style]} {...containerProps} {...touchableProps}>
      {icon ? <Icon name={icon} size={24} color={isDestructive ? 'danger' : 'accent'} /> : leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}
