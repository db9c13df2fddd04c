import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

/** A TextField with a show/hide toggle. `isNewPassword` makes password managers offer a new one. */
export function PasswordField({ isNewPassword = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
