import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../hooks/useFormatters.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import { spacing } from '../theme/index.js';
import { Notice } from './Notice.js';

/** `savedAt` is the `dataUpdatedAt` of the cached content below the banner, if there is any. */
export function OfflineBanner({ savedAt, style }) {
  const { t } = useTranslation();
  const { formatTimeOrDay } = useFormatters();
  if (useIsOnline()) return null;
  const title = savedAt
    ? t('common.offlineSavedAt', { time: formatTimeOrDay(savedAt) })
    : t('common.offline');
  return (
    <Notice tone="warning" icon="cloud-offline" title={title} style={[styles.banner, style]} />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginTop: spacing.xs, marginBottom: spacing.sm },
});
