import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../hooks/useFormatters.js';
import { spacing } from '../theme/index.js';
import { OfflineNotice } from './OfflineNotice.js';

/** `savedAt` is the `dataUpdatedAt` of the cached content below the banner, if there is any. */
export function OfflineBanner({ savedAt, style }) {
  const { t } = useTranslation();
  const { formatTimeOrDay } = useFormatters();
  const title = savedAt ? t('common.offlineSavedAt', { time: formatTimeOrDay(savedAt) }) : null;
  return <OfflineNotice title={title} style={[styles.banner, style]} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginTop: spacing.xs, marginBottom: spacing.sm },
});
