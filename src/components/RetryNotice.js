import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks/useErrorMessage.js';
import { Notice } from './Notice.js';

/** The inline error of a part of a screen that failed to load. */
export function RetryNotice({ error, onRetry, style }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onPress={() => onRetry()}
      style={style}
    />
  );
}
