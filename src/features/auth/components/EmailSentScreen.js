import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, ScreenHeader, StateView } from '../../../components/index.js';

/** Replaces a form once its link has been sent. `onResend` returns to the form. */
export function EmailSentScreen({ message, doneLabel, onDone, onResend }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <Button label={doneLabel} onPress={onDone} />
          <Button variant="text" label={t('auth.emailSent.resend')} onPress={onResend} />
        </>
      }
    >
      <StateView art="envelope" title={t('auth.emailSent.title')} message={message} />
      <Notice icon="information-circle" message={t('auth.emailSent.hint')} />
    </Screen>
  );
}
