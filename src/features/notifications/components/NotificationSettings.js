import { NOTIFICATION_TOGGLES } from '@hidamari/functions/domain/enums.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { updateOwnDocument } from '../../../api/ownDocuments.js';
import { AppText, ListRow, Notice } from '../../../components/index.js';
import { useApiClient, useDeviceModules } from '../../../context/ServicesContext.js';
import { useErrorToast } from '../../../hooks/useErrorToast.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useOwnDocument } from '../../../hooks/useOwnDocument.js';
import { spacing, useTheme } from '../../../theme/index.js';
import { useNotificationPermission } from '../hooks/useNotificationPermission.js';

const ICON_BY_TOGGLE = {
  likes: 'heart-outline',
  matches: 'sparkles-outline',
  messages: 'chatbubbles-outline',
  reviews: 'checkmark-done-outline',
};

function ToggleRow({ toggle, settings, savedAt }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const update = useMutation({
    mutationFn: (isEnabled) =>
      updateOwnDocument(apiClient, 'settings', { [`notifications.${toggle}`]: isEnabled }),
    onError: useErrorToast(),
    scope: { id: 'notificationSettings' },
  });
  // A transaction resolves before the listener reports it; the switch must not flip back meanwhile.
  const isAheadOfListener = update.isPending || (update.isSuccess && update.submittedAt > savedAt);
  const isEnabled = isAheadOfListener
    ? update.variables
    : (settings?.notifications[toggle] ?? true);
  const title = t(`notifications.toggles.${toggle}`);

  return (
    <ListRow
      icon={ICON_BY_TOGGLE[toggle]}
      title={title}
      trailing={
        <Switch
          // Switch does not translate aria-label.
          accessibilityLabel={title}
          value={isEnabled}
          disabled={!isOnline || !settings}
          onValueChange={(value) => update.mutate(value)}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          ios_backgroundColor={colors.inputBorder}
          thumbColor={colors.onMedia}
        />
      }
    />
  );
}

/** The notification toggles, under the reason why none arrive if the system denies them. */
export function NotificationSettings() {
  const { t } = useTranslation();
  const { openSettings } = useDeviceModules();
  const permission = useNotificationPermission({ shouldRequest: true });
  const { data: settings, dataUpdatedAt } = useOwnDocument('settings');

  return (
    <View style={styles.settings}>
      {permission === 'denied' && (
        <Notice
          tone="warning"
          icon="notifications-off"
          title={t('notifications.deniedTitle')}
          message={t('notifications.deniedMessage')}
          actionLabel={t('common.openSettings')}
          onPress={() => openSettings()}
        />
      )}
      {NOTIFICATION_TOGGLES.map((toggle) => (
        <ToggleRow key={toggle} toggle={toggle} settings={settings} savedAt={dataUpdatedAt} />
      ))}
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {t('notifications.privacyNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  settings: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
