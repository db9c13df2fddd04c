import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, ScreenHeader, SubmitFooter } from '../../components/index.js';
import { useConfirmation } from '../../context/ConfirmationContext.js';
import { useMember } from '../../context/SessionContext.js';
import { useToast } from '../../context/ToastContext.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { ProfileFields, ProfileFieldsSkeleton } from './components/ProfileFields.js';
import { WithOwnProfile } from './components/WithOwnProfile.js';
import { useProfileForm } from './hooks/useProfileForm.js';

function ProfileEditor({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberId = useMember().id;
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const form = useProfileForm(profile);
  const leaveScreen = useLeaveGuard({
    hasChanges: form.hasChanges,
    onDiscard: form.discardChanges,
  });

  function handleSaved() {
    showToast(t('profile.edit.saved'));
    leaveScreen();
  }

  const openPreview = () => navigation.navigate('ProfileDetail', { memberId });

  async function saveAndOpenPreview() {
    const isConfirmed = await requestConfirmation({
      title: t('profile.edit.previewTitle'),
      message: t('profile.edit.previewMessage'),
      confirmLabel: t('profile.edit.previewConfirm'),
    });
    if (isConfirmed) form.submitForm(openPreview);
  }

  const previewButton = (
    <IconButton
      icon="eye-outline"
      label={t('profile.me.preview')}
      isDisabled={!isOnline || form.isSaving}
      onPress={form.hasChanges ? saveAndOpenPreview : openPreview}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('profile.edit.title')} trailing={previewButton} />}
      footer={
        <SubmitFooter
          label={t('common.save')}
          isBusy={form.isSaving}
          error={form.saveError}
          onSubmit={() => form.submitForm(handleSaved)}
        />
      }
    >
      <ProfileFields form={form} />
    </Screen>
  );
}

export function ProfileEditScreen() {
  const { t } = useTranslation();
  return (
    <WithOwnProfile
      header={<ScreenHeader title={t('profile.edit.title')} />}
      skeleton={<ProfileFieldsSkeleton />}
    >
      {(profile) => <ProfileEditor profile={profile} />}
    </WithOwnProfile>
  );
}
