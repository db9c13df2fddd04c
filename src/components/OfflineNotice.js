import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { Notice } from './Notice.js';

/** Says why actions are disabled, and renders nothing while online. */
export function OfflineNotice({ title, style }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={title ?? t('common.offline')}
      style={style}
    />
  );
}
