import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, shadows } from '../theme/index.js';
import { AppTextInput } from './AppTextInput.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { useInputStyles } from './inputStyles.js';

export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  return (
    <View style={[inputStyles.frame, styles.frame, style]}>
      <Icon name="search" color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        returnKeyType="search"
        style={[inputStyles.text, styles.input]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { paddingLeft: 14, borderColor: colors.surface, ...shadows.row },
  input: { paddingHorizontal: 10 },
}));
