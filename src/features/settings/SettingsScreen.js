import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ListRow, Logo, RowGroup, Screen, ScreenHeader } from '../../components/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { spacing } from '../../theme/index.js';
import { useCurrentEmail } from '../auth/hooks/useCurrentEmail.js';
import { LegalRows } from '../legal/components/LegalRows.js';
import { NotificationSettings } from '../notifications/components/NotificationSettings.js';
import { PrivacyRows } from '../profile/components/PrivacyRows.js';
import { ExitRows } from './components/ExitRows.js';
import { LanguageRow } from './components/LanguageRow.js';
import { SupportRow } from './components/SupportRow.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { version } = useServices().appInfo;
  const email = useCurrentEmail();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <RowGroup title={t('settings.sections.privacy')}>
        <PrivacyRows />
        <ListRow
          icon="ban-outline"
          title={t('safety.blocked.title')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </RowGroup>
      <RowGroup title={t('settings.sections.notifications')}>
        <NotificationSettings />
      </RowGroup>
      <RowGroup title={t('settings.sections.account')}>
        <LanguageRow />
        <ListRow
          icon="mail-outline"
          title={t('auth.changeEmail.title')}
          subtitle={email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="key-outline"
          title={t('auth.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      <RowGroup title={t('settings.sections.about')}>
        <SupportRow />
        <LegalRows />
        <ListRow
          icon="code-slash-outline"
          title={t('settings.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
      <ExitRows />
      <View style={styles.version}>
        <Logo size={32} />
        <AppText variant="caption" color="textMuted">
          {t('settings.version', { version })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
});
