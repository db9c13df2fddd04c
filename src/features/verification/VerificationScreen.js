import { useTranslation } from 'react-i18next';
import { Button, Screen, ScreenHeader } from '../../components/index.js';
import { VerificationContent } from './components/VerificationContent.js';
import { useVerification } from './hooks/useVerification.js';

export function VerificationScreen({ navigation }) {
  const { t } = useTranslation();
  const { startCapture, ...contentProps } = useVerification();
  const footer = contentProps.canSubmit ? (
    <Button icon="camera" label={t('verification.start')} onPress={startCapture} />
  ) : (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );
  return (
    <Screen header={<ScreenHeader title={t('verification.title')} />} footer={footer}>
      <VerificationContent {...contentProps} />
    </Screen>
  );
}
