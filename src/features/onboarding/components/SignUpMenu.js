import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet, AppText, IconButton } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { useSignOutConfirmation } from '../../settings/hooks/useSignOutConfirmation.js';

/** The ways out of an unfinished sign-up. */
export function SignUpMenu({ email }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSignOut = useSignOutConfirmation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    {
      icon: 'log-out-outline',
      title: t('common.signOut'),
      subtitle: t('onboarding.menu.signOutHint'),
      onPress: confirmSignOut,
    },
    {
      icon: 'trash-outline',
      title: t('onboarding.menu.delete'),
      subtitle: t('onboarding.menu.deleteHint'),
      isDestructive: true,
      onPress: () => navigation.navigate('DeleteAccount'),
    },
  ];
  return (
    <>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t('onboarding.menu.open')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('onboarding.menu.title')}
        actions={actions}
      >
        <AppText color="textMuted">{t('onboarding.menu.signedInAs', { email })}</AppText>
      </ActionSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: -spacing.md + 2 },
});
