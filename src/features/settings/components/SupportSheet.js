import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ActionSheet, AppText, Notice } from '../../../components/index.js';
import { useServices } from '../../../context/ServicesContext.js';
import { useToast } from '../../../context/ToastContext.js';

export function SupportSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const { supportEmail, version } = useServices().appInfo;
  const showToast = useToast();

  function composeEmail() {
    const subject = encodeURIComponent(t('settings.support.subject', { version }));
    openURL(`mailto:${supportEmail}?subject=${subject}`).catch(() =>
      showToast(t('settings.support.noMailApp', { supportEmail }), 'error'),
    );
  }

  async function copyAddress() {
    await setStringAsync(supportEmail);
    showToast(t('settings.support.copied'));
  }

  const actions = [
    {
      icon: 'mail-outline',
      title: t('settings.support.write'),
      subtitle: supportEmail,
      onPress: composeEmail,
    },
    { icon: 'copy-outline', title: t('settings.support.copy'), onPress: copyAddress },
  ];

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('settings.support.title')}
      actions={actions}
    >
      <AppText color="textMuted">{t('settings.support.intro')}</AppText>
      <Notice icon="shield-checkmark" message={t('settings.support.warning')} />
    </ActionSheet>
  );
}
