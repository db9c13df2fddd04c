import * as fixtures from '../support/fixtures/index.js';
import {
  completeAnswers,
  completeEligibility,
  createUniqueEmail,
  fillAccount,
  fillBasicInfo,
  pickBirthDate,
} from '../support/signUpSteps.js';

const NICKNAME_BY_LANGUAGE = { en: 'Aoi', ja: 'あおい' };

export default [
  {
    name: 'answers',
    async run({ openApp, t, language }) {
      const app = await openApp();
      await app.waitForText(t('auth.welcome.eligibility'));
      await app.capture('welcome');

      await app.pressControl(t('auth.signUp'));
      await app.pressControl(t('onboarding.eligibility.parent'));
      await app.pressControl(t('common.continue'));
      await app.waitForText(t('onboarding.eligibility.refusal'));
      await app.capture('eligibility-refused');
      await app.pressControl(t('onboarding.eligibility.acceptsChildren'));
      await app.capture('eligibility');

      await app.pressControl(t('common.continue'));
      await app.waitForText(t('onboarding.basicInfo.title'));
      await app.capture('basic-info-empty');
      await app.pressControl(t('onboarding.basicInfo.birthDate'));
      await app.capture('birth-date-picker');
      await app.pressControl(t('common.close'));
      await app.pressControl(t('onboarding.basicInfo.prefecture'));
      await app.capture('prefectures');
      await app.fillField(t('common.prefectureSheet.search'), 'Paris');
      await app.waitForText(t('common.prefectureSheet.emptyTitle'));
      await app.capture('prefectures-empty');
      await app.pressControl(t('common.close'));

      const birthDate = `${new Date().getFullYear() - 17}-03-14`;
      await fillBasicInfo(app, { birthDate, nickname: NICKNAME_BY_LANGUAGE[language] });
      await app.pressControl(t('onboarding.basicInfo.livesTogether'));
      await app.capture('basic-info-under-age');
      await pickBirthDate(app, '1990-04-01');
      await app.capture('basic-info');
    },
  },
  {
    name: 'account',
    async run({ openApp, t }) {
      const existingMember = await fixtures.createMember({
        photoCount: 0,
        onboardingStep: 'photos',
      });
      const app = await openApp();
      await app.pressControl(t('auth.signUp'));
      await completeAnswers(app);
      await app.capture('account-empty');

      await fillAccount(app, { email: existingMember.email });
      await app.pressControl(t('onboarding.account.submit'));
      await app.waitForText(t('errors.emailInUse'));
      await app.capture('account-address-in-use');

      app.failOperation('createMember');
      await app.fillField(t('auth.email'), createUniqueEmail());
      await app.pressControl(t('onboarding.account.submit'));
      await app.waitForText(t('onboarding.account.credentialsSaved'));
      await app.capture('account-retry');

      await app.pressControl(t('onboarding.menu.open'));
      await app.capture('menu');
    },
  },
  {
    name: 'open-member',
    async run({ openApp, t }) {
      const app = await openApp();
      await app.pressControl(t('auth.signUp'));
      await completeEligibility(app, { eligibility: 'open' });
      await app.pressControl(t('common.continue'));
      await app.waitForText(t('validation.prefectureRequired'));
      await app.capture('basic-info-errors');
    },
  },
  {
    name: 'back-from-photos',
    async run({ openApp, t }) {
      const member = await fixtures.createMember({ onboardingStep: 'photos', idStatus: 'none' });
      const app = await openApp({ member });
      await app.pressControl(t('common.back'));
      await app.waitForText(t('onboarding.basicInfo.title'));
      await app.capture('basic-info-saved');
    },
  },
];
