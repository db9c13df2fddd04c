import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/index.js';
import { BasicInfoEditor } from './components/BasicInfoEditor.js';
import { OnboardingScreen } from './components/OnboardingScreen.js';
import { useBasicInfoEditor } from './hooks/useBasicInfoEditor.js';
import { ROUTE_NAME_BY_STEP } from './steps.js';

/** Where Back leads from Photos: the answers of the first two steps, now saved on the server. */
export function OnboardingBasicInfoScreen({ navigation }) {
  const { t } = useTranslation();
  const { form, footerProps } = useBasicInfoEditor(() =>
    navigation.navigate(ROUTE_NAME_BY_STEP.photos),
  );
  return (
    <OnboardingScreen
      step="basicInfo"
      title={t('onboarding.basicInfo.title')}
      footer={<SubmitFooter label={t('common.continue')} {...footerProps} />}
    >
      <BasicInfoEditor form={form} />
    </OnboardingScreen>
  );
}
