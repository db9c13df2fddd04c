import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { isTransientError } from '../api/errorCodes.js';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { spacing } from '../theme/index.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/** A form's submit button under its last `error`. It reads Retry when repeating can succeed. */
export function SubmitFooter({ label, variant, error, isBusy, onSubmit }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const errorMessage = error && getErrorMessage(error);

  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  return (
    <>
      {error && (
        <Notice tone="danger" icon="alert-circle" message={errorMessage} style={styles.notice} />
      )}
      <Button
        variant={variant}
        label={error && isTransientError(error) ? t('common.retry') : label}
        isBusy={isBusy}
        isDisabled={!isOnline}
        onPress={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
});
