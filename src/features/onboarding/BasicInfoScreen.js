import { createBasicInfoSchema } from '@hidamari/functions/domain/schemas/basicInfo.js';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button, Card } from '../../components/index.js';
import {
  GenderField,
  LivesWithChildrenField,
  NicknameField,
  PrefectureField,
} from './components/BasicInfoFields.js';
import { BirthDateField } from './components/BirthDateField.js';
import { OnboardingScreen } from './components/OnboardingScreen.js';
import { useSignUpForm } from './hooks/useSignUpForm.js';
import { useSignUpDraft } from './SignUpDraftContext.js';

const FIELD_NAMES = ['gender', 'birthDate', 'nickname', 'prefecture', 'livesWithChildren'];
const BasicInfoSchema = v.lazy(() => createBasicInfoSchema(new Date()));

export function BasicInfoScreen({ navigation }) {
  const { t } = useTranslation();
  const isParent = useSignUpDraft().getDraft().eligibility === 'parent';
  const form = useSignUpForm(BasicInfoSchema, FIELD_NAMES);
  const submitForm = form.handleSubmit(() => navigation.navigate('Account'));
  return (
    <OnboardingScreen
      step="basicInfo"
      title={t('onboarding.basicInfo.title')}
      footer={<Button label={t('common.continue')} onPress={submitForm} />}
    >
      <Card>
        <GenderField control={form.control} />
        <BirthDateField form={form} />
        <NicknameField control={form.control} />
        <PrefectureField control={form.control} />
        {isParent && <LivesWithChildrenField control={form.control} />}
      </Card>
    </OnboardingScreen>
  );
}
