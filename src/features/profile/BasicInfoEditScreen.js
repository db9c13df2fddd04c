import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, SubmitFooter } from '../../components/index.js';
import { useToast } from '../../context/ToastContext.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { BasicInfoEditor } from '../onboarding/components/BasicInfoEditor.js';
import { useBasicInfoEditor } from '../onboarding/hooks/useBasicInfoEditor.js';

export function BasicInfoEditScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { form, isDirty, footerProps } = useBasicInfoEditor(handleSaved);
  const leaveScreen = useLeaveGuard({ hasChanges: isDirty });

  function handleSaved() {
    showToast(t('onboarding.edit.saved'));
    leaveScreen();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('onboarding.edit.title')} />}
      footer={<SubmitFooter label={t('common.save')} {...footerProps} />}
    >
      <BasicInfoEditor form={form} />
    </Screen>
  );
}
