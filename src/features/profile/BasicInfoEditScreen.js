import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, SubmitFooter } from '../../components/index.js';
import { useToast } from '../../context/ToastContext.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';
import { BasicInfoEditor } from '../onboarding/components/BasicInfoEditor.js';
import { useBasicInfoEditor } from '../onboarding/hooks/useBasicInfoEditor.js';

export function BasicInfoEditScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);
  const { form, isDirty, footerProps } = useBasicInfoEditor(() => {
    showToast(t('onboarding.edit.saved'));
    setIsSaved(true);
  });
  useDiscardConfirmation(isDirty && !isSaved);

  // Leaves in an effect, by when the confirmation above has been switched off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={t('onboarding.edit.title')} />}
      footer={<SubmitFooter label={t('common.save')} {...footerProps} />}
    >
      <BasicInfoEditor form={form} />
    </Screen>
  );
}
